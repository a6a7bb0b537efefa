import { duesCategory, findCategory, limits, toWallTime, type LedgerKind } from '@fullside/core';
import type { Finances, Group, LedgerEntry, NewLedgerEntry } from '@fullside/core/wire';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { getServerTime } from '../../api';
import {
  AmountField,
  amountString,
  DateTimeField,
  FormSheet,
  optionalString,
  requiredString,
  SegmentedField,
  SuggestionField,
  TextField,
  useForm,
} from '../../components/form';
import { i18n } from '../../i18n';
import { addEntry } from '../api';
import { formatSignedAmount } from '../format';
import { useFinishSave } from '../hooks';

const kinds = ['expense', 'income'] as const;
const maxSuggestionCount = 4;

/** The group's largest categories, then common ones. Dues are recorded as payments instead. */
function suggestCategories({ categories }: Finances, kind: LedgerKind) {
  const usedCategories = categories
    .filter((total) => total.kind === kind && total.category !== duesCategory)
    .map(({ category }) => category);
  const commonCategories = i18n
    .t(`finances.suggestions.${kind}`, { returnObjects: true })
    .filter((category) => !findCategory(usedCategories, category));
  return [...usedCategories, ...commonCategories].slice(0, maxSuggestionCount);
}

type NewEntrySheetProps = { group: Group; finances: Finances; onClose: () => void };

export function NewEntrySheet({ group, finances, onClose }: NewEntrySheetProps) {
  const { t } = useTranslation();
  const { currency } = group;
  const [idempotencyKey] = useState(randomUUID);
  const finishSave = useFinishSave(group.id, onClose);
  const today = toWallTime(getServerTime(), group.timeZone).date;
  const form = useForm<NewLedgerEntry, LedgerEntry>({
    initialValues: { kind: 'expense', amount: '', category: '', note: '', date: today },
    schema: object({
      amount: amountString(currency),
      category: requiredString(limits.nameLength),
      note: optionalString(limits.noteLength),
      date: string().required(t('form.required')),
    }),
    submit: (values) => addEntry(group.id, values, idempotencyKey),
    onSaved: (entry) =>
      finishSave(t('finances.ledger.added'), {
        body: `${entry.category} · ${formatSignedAmount(entry, currency)}`,
      }),
  });

  return (
    <FormSheet
      form={form}
      title={t('finances.actions.addEntry')}
      submitLabel={t('finances.ledger.save')}
      onClose={onClose}
    >
      <SegmentedField
        form={form}
        name="kind"
        label={t('finances.fields.kind')}
        options={kinds.map((value) => ({ value, label: t(`finances.kind.${value}`) }))}
      />
      <AmountField
        form={form}
        name="amount"
        label={t('finances.fields.amount')}
        currency={currency}
      />
      <SuggestionField
        form={form}
        name="category"
        label={t('finances.fields.category')}
        suggestions={suggestCategories(finances, form.values.kind)}
      />
      <DateTimeField form={form} name="date" mode="date" label={t('finances.fields.date')} />
      <TextField form={form} name="note" label={t('finances.fields.optionalNote')} />
    </FormSheet>
  );
}
