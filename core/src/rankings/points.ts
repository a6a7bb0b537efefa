export const pointValues = { win: 3, draw: 1, goal: 1, assist: 0.5, award: 2 } as const;

type ScoringStats = { wins: number; draws: number; goals: number; assists: number; awards: number };

/** A player's ranking points. */
export function calculatePoints({ wins, draws, goals, assists, awards }: ScoringStats) {
  return (
    wins * pointValues.win +
    draws * pointValues.draw +
    goals * pointValues.goal +
    assists * pointValues.assist +
    awards * pointValues.award
  );
}
