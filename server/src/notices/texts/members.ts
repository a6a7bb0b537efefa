export const memberTexts = {
  claim_requested: {
    title: 'Someone wants to join as {{player}}',
    body: "Confirm that it's them, and they take over that name with its answers and results.",
    byMail: true,
  },
  claim_confirmed: {
    title: "You're in the group",
    body: 'An admin confirmed who you are. Your answers and results so far are on your account.',
    byMail: true,
  },
  made_admin: {
    title: "You're an admin now",
    body: 'You can schedule matchdays, build teams, record games and manage the members.',
  },
  left_locked_team: {
    title: 'A team is one short for {{kickoff}}',
    body: '{{player}} is no longer in the group and was taken off the locked teams. Add a replacement.',
  },
};
