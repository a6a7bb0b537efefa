export function TopThree(_props: { groupId: string }) {
  return null;
}
