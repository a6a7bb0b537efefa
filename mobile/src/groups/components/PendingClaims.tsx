export function PendingClaims() {
  return null;
}
