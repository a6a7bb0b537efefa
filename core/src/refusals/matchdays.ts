export const matchdayRefusals = {
  kickoff_too_old: [400, 'That date is more than a year ago. Check the year.'],
  nonexistent_local_time: [
    400,
    "{{time}} doesn't exist on {{date}} in {{timeZone}}, because the clocks go forward. Pick another time.",
  ],
  edit_closed: [409, "This matchday is over, so it can't be edited."],
  edit_locked: [409, "The teams are locked, so the spots and the number of teams can't change."],
  cancel_finished: [409, "This matchday is finished, so it can't be cancelled."],
  schedule_tournament_finished: [409, 'That tournament is over, so it takes no more matchdays.'],
} as const;
