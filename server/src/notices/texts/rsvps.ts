export const rsvpTexts = {
  promoted: {
    title: "You're in for {{kickoff}}",
    body: "A spot opened at {{venue}} and it's yours. If you can't make it, answer Out so that the next player gets it.",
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
};
