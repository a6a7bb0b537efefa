export function AwardsSection(_props: { matchdayId: string }) {
  return null;
}
