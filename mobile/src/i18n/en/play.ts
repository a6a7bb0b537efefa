export const play = {
  finish: {
    action: 'Finish matchday',
    title: 'Finish the matchday?',
    body: 'The result goes up and voting opens. You can still correct it afterwards.',
    endsLiveGame: 'The game that is on ends at {{home}}–{{away}}.',
    dropsUnplayed_one: "1 game wasn't played and won't count.",
    dropsUnplayed_other: "{{count}} games weren't played and won't count.",
    nothingPlayed: 'No game has been recorded yet. You can still enter the scores afterwards.',
    needsWinner: 'End the knockout game first, and pick who goes through.',
    notYet: 'Not yet',
  },
} as const;
