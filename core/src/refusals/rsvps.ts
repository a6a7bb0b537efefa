export const rsvpRefusals = {
  rsvp_closed: [409, 'Answers are closed for this matchday.'],
  spots_full: [409, "The game filled up first. You're number {{position}} on the waitlist."],
} as const;
