export function InviteSheet(_props: { groupId: string; onClose: () => void }) {
  return null;
}
