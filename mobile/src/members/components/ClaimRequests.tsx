export function ClaimRequests(_props: { groupId: string }) {
  return null;
}
