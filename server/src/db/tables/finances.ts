import type { LedgerKind, PaymentState } from '@fullside/core';
import type { Generated, GeneratedAlways } from 'kysely';
import type { Timestamp } from './columns';

export type FinanceTables = {
  dues: { membershipId: string; month: string; groupId: string; amount: number };
  duesCheckpoints: { groupId: string; firstOpenMonth: string };
  duesPayments: {
    id: Generated<string>;
    sequence: GeneratedAlways<number>;
    groupId: string;
    membershipId: string;
    month: string;
    amount: number;
    method: string;
    receiptId: string | null;
    state: PaymentState;
    rejectionReason: Generated<string>;
    confirmedBy: string | null;
    confirmedAt: Timestamp | null;
    createdAt: Timestamp;
  };
  ledgerEntries: {
    id: Generated<string>;
    sequence: GeneratedAlways<number>;
    groupId: string;
    kind: LedgerKind;
    amount: number;
    category: string;
    note: string;
    date: string;
    paymentId: string | null;
    voidReason: string | null;
    createdAt: Timestamp;
  };
};
