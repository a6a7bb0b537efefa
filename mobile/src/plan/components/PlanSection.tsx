export function PlanSection(_props: { groupId: string }) {
  return null;
}
