import { currencies } from '@fullside/core';
import type { FormikValues } from 'formik';
import { SelectField, type FieldProps } from '../../components/form';

const commonCodes = ['EUR', 'GBP', 'USD', 'BRL'];

// Common currencies come first, because not every device reports its own.
const options = [
  ...currencies.filter(({ code }) => commonCodes.includes(code)),
  ...currencies.filter(({ code }) => !commonCodes.includes(code)),
].map(({ code, name }) => ({ value: code, label: `${code} · ${name}` }));

export function CurrencyField<Values extends FormikValues>(props: FieldProps<Values, string>) {
  return <SelectField {...props} options={options} />;
}
