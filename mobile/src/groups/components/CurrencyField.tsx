import { currencies } from '@fullside/core';
import type { FormikValues } from 'formik';
import { SelectField, type FieldProps } from '../../components/form';

const options = currencies.map(({ code, name }) => ({ value: code, label: `${code} · ${name}` }));

export function CurrencyField<Values extends FormikValues>(props: FieldProps<Values, string>) {
  return <SelectField {...props} options={options} />;
}
