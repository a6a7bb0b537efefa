export const rsvpTexts = {
  promoted: {
    title: "You're in for {{kickoff}}",
    body: "A spot opened at {{venue}} and it's yours. If you can't make it, say so in the app so that the next player gets it.",
    byMail: true,
  },
  demoted: {
    title: "You're on the waitlist for {{kickoff}}",
    body: 'The game at {{venue}} has fewer spots now. You move up as soon as one is free.',
    byMail: true,
  },
  promoted_to_pass_on: {
    title: '{{player}} is in for {{kickoff}}',
    body: "{{player}} moved up from the waitlist and isn't on Fullside, so please pass it on.",
    byMail: true,
  },
  demoted_to_pass_on: {
    title: '{{player}} is on the waitlist for {{kickoff}}',
    body: "{{player}} lost their spot and isn't on Fullside, so please pass it on.",
    byMail: true,
  },
  priority_reminder: {
    title: 'Are you in for {{kickoff}}?',
    body: 'Regulars go first at {{venue}} until {{deadline}}. After that, the spots open to everyone.',
    byMail: true,
  },
  kickoff_reminder: {
    title: "Reminder: you're playing {{kickoff}}",
    body: "See you at {{venue}}. If you can't make it, say so now so that someone else can play.",
    byMail: true,
  },
  answer_reminder: {
    title: 'In or out for {{kickoff}}?',
    body: '{{player}} is counting players for {{venue}} and needs your answer.',
    byMail: true,
  },
  cant_come: {
    title: "{{player}} can't come on {{kickoff}}",
    body: 'The teams are locked. Open the matchday to bring in a replacement.',
    byMail: true,
  },
  cant_come_withdrawn: {
    title: '{{player}} can come after all',
    body: 'No replacement is needed for {{kickoff}}.',
  },
  added_to_team: {
    title: "You're in for {{kickoff}}",
    body: 'An admin put you on {{team}} at {{venue}}.',
    byMail: true,
  },
  removed_from_game: {
    title: "You're no longer in for {{kickoff}}",
    body: "An admin took you out of the game at {{venue}}. Tell them if that's a mistake.",
    byMail: true,
  },
};
