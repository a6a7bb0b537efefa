import { limits } from '@fullside/core';
import type { Group, LedgerEntry } from '@fullside/core/wire';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import {
  FormSheet,
  optionalString,
  requiredString,
  TextField,
  useForm,
} from '../../components/form';
import { rejectPayment, voidEntry } from '../api';
import { useFinishSave } from '../hooks';

type ReasonSheetProps = { group: Group; onClose: () => void };

export function RejectSheet(props: ReasonSheetProps & { paymentId: string; payerName: string }) {
  const { group, paymentId, payerName, onClose } = props;
  const { t } = useTranslation();
  const finishSave = useFinishSave(group.id, onClose);
  const form = useForm({
    initialValues: { reason: '' },
    schema: object({ reason: optionalString(limits.noteLength) }),
    submit: ({ reason }) => rejectPayment(paymentId, reason),
    onSaved: () => finishSave(t('finances.payment.rejectDone')),
  });
  return (
    <FormSheet
      danger
      form={form}
      title={t('finances.payment.rejectTitle')}
      subtitle={t('finances.payment.rejectBody', { player: payerName })}
      submitLabel={t('finances.payment.rejectSubmit')}
      onClose={onClose}
    >
      <TextField form={form} name="reason" label={t('finances.fields.optionalReason')} />
    </FormSheet>
  );
}

export function VoidSheet({ group, entry, onClose }: ReasonSheetProps & { entry: LedgerEntry }) {
  const { t } = useTranslation();
  const finishSave = useFinishSave(group.id, onClose);
  const form = useForm({
    initialValues: { reason: '' },
    schema: object({ reason: requiredString(limits.noteLength) }),
    submit: ({ reason }) => voidEntry(group.id, entry.id, reason),
    onSaved: () => finishSave(t('finances.ledger.voidDone')),
  });
  const subtitle =
    entry.payerName && !entry.isRemainder
      ? t('finances.ledger.voidPaymentBody', { player: entry.payerName })
      : t('finances.ledger.voidBody');
  return (
    <FormSheet
      danger
      form={form}
      title={t('finances.ledger.voidTitle')}
      subtitle={subtitle}
      submitLabel={t('finances.ledger.void')}
      onClose={onClose}
    >
      <TextField form={form} name="reason" label={t('finances.fields.reason')} />
    </FormSheet>
  );
}
