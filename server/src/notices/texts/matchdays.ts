export const matchdayTexts = {
  matchday_opened: {
    title: 'New game on {{kickoff}}',
    body: '{{spotLimit}} spots at {{venue}}. Are you in?',
    byMail: true,
  },
  matchday_moved: {
    title: 'Game moved: {{kickoff}} at {{venue}}',
    body: 'Kickoff: {{kickoffChange}}. Venue: {{venueChange}}. All answers still stand.',
    byMail: true,
  },
  matchday_edited: {
    title: 'The game on {{kickoff}} has changed',
    body: 'Spots: {{spotLimitChange}}. Teams: {{teamCountChange}}. Match length: {{matchLengthChange}} min.',
  },
  matchday_cancelled: {
    title: 'Cancelled: {{kickoff}}',
    body: 'The game at {{venue}} is off.',
    byMail: true,
  },
  matchday_cancelled_with_reason: {
    title: 'Cancelled: {{kickoff}}',
    body: 'The game at {{venue}} is off: {{reason}}',
    byMail: true,
  },
  series_blocked: {
    title: "The game on {{kickoff}} hasn't opened",
    body: "This month's free matchdays are used up, so only admins can see it. It opens by itself on the 1st, or as soon as the group has Pro.",
    byMail: true,
  },
  series_stopped: {
    title: 'Repeat weekly has stopped',
    body: 'Nobody answered for the last two games at {{venue}}. Schedule a game with Repeat weekly to start again.',
    byMail: true,
  },
};
