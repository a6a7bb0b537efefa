import {
  currencyDigits,
  formatMoney,
  parseAmount,
  parsePositiveAmount,
  toDecimal,
} from '@fullside/core';
import type { FormikValues } from 'formik';
import { useTranslation } from 'react-i18next';
import { string } from 'yup';
import { getErrorMessage } from '../../api';
import { TextField } from './fields';
import { bindField, type FieldProps } from './useForm';

/** The yup rule for an `AmountField`. The server parses the text with the same function. */
export const amountString = (currency: string, { allowZero = false } = {}) =>
  string().test('amount', (text = '', context) => {
    const parse = allowZero ? parseAmount : parsePositiveAmount;
    try {
      parse(text, currency);
      return true;
    } catch (error) {
      return context.createError({ message: getErrorMessage(error) });
    }
  });

/** Returns undefined while `text` is not a valid amount. */
function formatTypedAmount(text: string, currency: string) {
  try {
    return formatMoney(toDecimal(parseAmount(text, currency), currency), currency);
  } catch {
    return undefined;
  }
}

type AmountFieldProps<Values extends FormikValues> = FieldProps<Values, string> & {
  currency: string;
  autoFocus?: boolean;
};

/** A money input that shows the amount as parsed, since separators differ by country. */
export function AmountField<Values extends FormikValues>(props: AmountFieldProps<Values>) {
  const { t } = useTranslation();
  const { currency, hint, ...field } = props;
  const amount = formatTypedAmount(bindField<Values, string>(props).value, currency);
  const preview = amount
    ? t('finances.amountPreview', { amount })
    : t('finances.amountCurrency', { currency });
  return (
    <TextField
      {...field}
      hint={hint ? `${preview} ${hint}` : preview}
      placeholder={toDecimal(0, currency)}
      inputMode={currencyDigits(currency) === 0 ? 'numeric' : 'decimal'}
      autoComplete="off"
      selectTextOnFocus
    />
  );
}
