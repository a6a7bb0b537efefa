import type { PaymentState } from '../vocabulary';

export const duesStatuses = ['none', 'unpaid', 'pending', 'partial', 'paid'] as const;
export type DuesStatus = (typeof duesStatuses)[number];

/** One member's status for one month. `amountPaid` counts confirmed money only. */
export function getDuesStatus(
  amountDue: number,
  amountPaid: number,
  paymentState: PaymentState | undefined,
): DuesStatus {
  if (paymentState === 'pending') return 'pending';
  if (paymentState === 'confirmed') return amountPaid < amountDue ? 'partial' : 'paid';
  return amountDue > 0 ? 'unpaid' : 'none';
}

/** True while the month has no pending or confirmed payment. */
export const acceptsPayment = ({ status }: { status: DuesStatus }) =>
  status === 'unpaid' || status === 'none';
