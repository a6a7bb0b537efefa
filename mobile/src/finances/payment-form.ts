import { limits } from '@fullside/core';
import { object } from 'yup';
import { amountString, requiredString } from '../components/form';

export const createPaymentSchema = (currency: string) =>
  object({ amount: amountString(currency), method: requiredString(limits.nameLength) });

/** An amount field starts empty if nothing is due. */
export const toInitialAmount = (amountDue: string) => (Number(amountDue) > 0 ? amountDue : '');
