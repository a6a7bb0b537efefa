import type {
  DuesGrid,
  Finances,
  LedgerEntry,
  NewCashPayment,
  NewLedgerEntry,
  NewPayment,
  Page,
  Payment,
} from '@fullside/core/wire';
import { api } from '../api';
import { uploadPhoto } from '../photos';

/** A form keeps one key while it is open, so saving again after a lost response saves once. */
const toRequestConfig = (idempotencyKey: string) => ({
  headers: { 'Idempotency-Key': idempotencyKey },
});

export const fetchFinances = (groupId: string) => api.get<Finances>(`/groups/${groupId}/finances`);

export const fetchDuesGrid = (groupId: string, lastMonth: string) =>
  api.get<DuesGrid>(`/groups/${groupId}/dues`, { params: { lastMonth } });

export const fetchLedger = (groupId: string, cursor: string | null) =>
  api.get<Page<LedgerEntry>>(`/groups/${groupId}/ledger`, { params: { cursor } });

export const addEntry = (groupId: string, entry: NewLedgerEntry, idempotencyKey: string) =>
  api.post<LedgerEntry>(`/groups/${groupId}/ledger`, entry, toRequestConfig(idempotencyKey));

export const voidEntry = (groupId: string, entryId: string, reason: string) =>
  api.post<LedgerEntry>(`/groups/${groupId}/ledger/${entryId}/void`, { reason });

export const submitPayment = (groupId: string, payment: NewPayment, idempotencyKey: string) =>
  api.post<Payment>(`/groups/${groupId}/payments`, payment, toRequestConfig(idempotencyKey));

export const recordCashPayment = (groupId: string, payment: NewCashPayment) =>
  api.post<Payment>(`/groups/${groupId}/cash-payments`, payment);

export const uploadReceipt = (paymentId: string, uri: string) =>
  uploadPhoto<Payment>(`/payments/${paymentId}/receipt`, uri);

export const confirmPayment = (paymentId: string) =>
  api.post<Payment>(`/payments/${paymentId}/confirm`);

export const rejectPayment = (paymentId: string, reason: string) =>
  api.post<Payment>(`/payments/${paymentId}/reject`, { reason });

export const addRemainder = (paymentId: string) =>
  api.post<Payment>(`/payments/${paymentId}/remainder`);
