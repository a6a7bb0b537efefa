export function CancelSheet(_props: { matchdayId: string; onClose: () => void }) {
  return null;
}
