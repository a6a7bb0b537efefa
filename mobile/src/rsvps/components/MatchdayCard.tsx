export function MatchdayCard(_props: { matchdayId: string; compact?: boolean }) {
  return null;
}
