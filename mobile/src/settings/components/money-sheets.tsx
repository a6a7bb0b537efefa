import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { AmountField, amountString } from '../../components/form';
import { CurrencyField } from '../../groups';
import type { GroupSheetProps } from '../types';
import { SettingSheet } from './SettingSheet';

export function CurrencySheet(props: GroupSheetProps) {
  const { t } = useTranslation();
  const { currency } = props.group;
  return (
    <SettingSheet {...props} title={t('groups.currency')} initialValues={{ currency }}>
      {(form) => (
        <CurrencyField
          form={form}
          name="currency"
          label={t('groups.currency')}
          hint={t('settings.currencyHint')}
        />
      )}
    </SettingSheet>
  );
}

export function DuesSheet(props: GroupSheetProps) {
  const { t } = useTranslation();
  const { monthlyDues, currency } = props.group;
  const schema = object({ monthlyDues: amountString(currency, { allowZero: true }) });
  return (
    <SettingSheet
      {...props}
      title={t('settings.dues.title')}
      initialValues={{ monthlyDues }}
      schema={schema}
    >
      {(form) => (
        <AmountField
          form={form}
          name="monthlyDues"
          label={t('settings.dues.label')}
          hint={t('settings.dues.hint')}
          currency={currency}
          autoFocus
        />
      )}
    </SettingSheet>
  );
}
