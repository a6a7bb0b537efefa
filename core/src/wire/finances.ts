import { z } from 'zod';
import { limits } from '../limits';
import { duesStatuses } from '../money/dues';
import { ledgerKinds, paymentStates } from '../vocabulary';
import { Id, id, IdParams, Instant, line, name, optionalBody, optionalLine } from './fields';

const amount = z.string('must be a decimal string, such as "20.00"').max(limits.nameLength);
const month = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'must be a month, such as 2027-03');
const date = z.iso
  .date('must be a date, such as 2027-03-23')
  .regex(/^20/, 'must be in the years 2000 to 2099');

const Amount = z.string().describe("A decimal string in the group's currency.");
const Month = z.string().describe('YYYY-MM');

export const Payment = z.object({
  id: Id,
  membershipId: Id,
  month: Month,
  amount: Amount,
  method: z.string(),
  receiptUrl: z.string().nullable(),
  state: z.enum(paymentStates),
  rejectionReason: z.string(),
  confirmedBy: Id.nullable(),
  confirmedAt: Instant.nullable(),
  createdAt: Instant,
});
export type Payment = z.infer<typeof Payment>;

/** One member's dues for one month. */
export const Dues = z.object({
  membershipId: Id,
  displayName: z.string(),
  month: Month,
  status: z.enum(duesStatuses),
  amountDue: Amount,
  amountPaid: Amount,
  amountRemaining: Amount,
  payment: Payment.nullable().describe('The latest payment, for the payer and admins only.'),
});
export type Dues = z.infer<typeof Dues>;

export const DuesGrid = z.object({
  months: z.array(Month),
  rows: z.array(z.object({ membershipId: Id, displayName: z.string(), dues: z.array(Dues) })),
  previousLastMonth: Month.nullable().describe('The `lastMonth` of the page before this one.'),
  nextLastMonth: Month.nullable(),
});
export type DuesGrid = z.infer<typeof DuesGrid>;
export const DuesGridQuery = z.object({ lastMonth: month.optional() });

export const Finances = z.object({
  balance: Amount,
  income: Amount,
  expenses: Amount,
  categories: z
    .array(z.object({ kind: z.enum(ledgerKinds), category: z.string(), total: Amount }))
    .describe('Largest total first.'),
  firstMonth: Month,
  currentMonth: Month,
  ownDues: z.array(Dues).describe("The viewer's unsettled months and the current one."),
  pendingDues: z.array(Dues).describe('Payments to confirm, for admins only.'),
});
export type Finances = z.infer<typeof Finances>;

export const LedgerEntry = z.object({
  id: Id,
  kind: z.enum(ledgerKinds),
  amount: Amount,
  category: z.string(),
  note: z.string(),
  date: z.string().meta({ format: 'date' }),
  paymentId: Id.nullable(),
  payerName: z.string().nullable(),
  duesMonth: Month.nullable(),
  isRemainder: z.boolean().describe('The second entry of a short payment.'),
  voidReason: z.string().nullable(),
});
export type LedgerEntry = z.infer<typeof LedgerEntry>;

export const NewLedgerEntry = z.object({
  kind: z.enum(ledgerKinds),
  amount,
  category: name,
  note: optionalLine(limits.noteLength).default(''),
  date,
});
export type NewLedgerEntry = z.infer<typeof NewLedgerEntry>;

export const LedgerEntryParams = IdParams.extend({ entryId: id });
export const VoidEntryBody = z.object({ reason: line(limits.noteLength) });

export const NewPayment = z.object({ month, amount, method: name });
export type NewPayment = z.infer<typeof NewPayment>;

export const NewCashPayment = NewPayment.extend({ membershipId: id });
export type NewCashPayment = z.infer<typeof NewCashPayment>;

export const RejectPaymentBody = optionalBody({
  reason: optionalLine(limits.noteLength).default(''),
});
