import { freePlan } from '../limits';

export const planRefusals = {
  plan_matchdays: [402, `The free plan has ${freePlan.matchdaysPerMonth} matchdays a month.`],
  plan_tournaments: [402, 'The free plan runs one tournament at a time.'],
  plan_members: [402, `The free plan has room for ${freePlan.members} members.`],
} as const;
