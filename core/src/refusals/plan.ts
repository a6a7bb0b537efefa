import { freePlan } from '../limits';

export const planRefusals = {
  plan_matchdays: [402, `The free plan has ${freePlan.matchdaysPerMonth} matchdays a month.`],
  plan_tournaments: [402, 'The free plan runs one tournament at a time.'],
  plan_members: [402, `The free plan has room for ${freePlan.members} members.`],
  purchases_unavailable: [403, "Pro can't be bought here. Ask whoever runs your Fullside server."],
  purchase_invalid: [403, "The store doesn't know that purchase."],
  purchase_expired: [409, 'That purchase has expired.'],
  purchase_in_use: [409, 'That purchase belongs to another group.'],
} as const;
