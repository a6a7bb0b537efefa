export const playTexts = {
  matchday_unfinished: {
    title: 'How did {{kickoff}} end?',
    body: "The matchday at {{venue}} isn't finished yet. Enter the score and finish it, so that everyone gets the result and can vote.",
    page: '/games',
  },
};
