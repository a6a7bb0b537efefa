export const awardTexts = {
  voting_opened: {
    title: 'Full time. Who was your MVP?',
    body: 'The result of {{kickoff}} is in. You have {{hours}} hours to vote for the awards.',
    page: '/result',
  },
  awards_announced: {
    title: 'The awards for {{kickoff}} are in',
    body: 'Congratulations to {{players}}.',
    page: '/result',
  },
};
