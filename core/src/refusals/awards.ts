export const awardRefusals = {
  self_vote: [400, "You can't vote for yourself."],
  nominee_not_attendee: [400, 'You can only vote for someone who played.'],
  voter_not_attendee: [403, 'Only those who played can vote.'],
  voting_not_open: [409, 'Voting opens when the matchday is finished.'],
  voting_closed: [409, 'Voting has closed for this matchday.'],
  already_voted: [409, "You've already voted for this award, and a vote can't be changed."],
} as const;
