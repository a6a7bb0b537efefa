import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { FormikValues } from 'formik';
import { i18n } from '../../i18n';
import {
  Button,
  requestConfirmation,
  ErrorCallout,
  FormCard,
  Screen,
  Sheet,
  type ButtonProps,
  type ScreenProps,
  type SheetProps,
} from '../ui';
import type { Form } from './useForm';

type SubmitButtonProps<Values extends FormikValues> = ButtonProps & { form: Form<Values> };

/** Saves the form, and shows above itself why that failed. */
export function SubmitButton<Values extends FormikValues>({
  form,
  ...button
}: SubmitButtonProps<Values>) {
  return (
    <>
      <ErrorCallout error={form.saveError} />
      <Button loading={form.isSubmitting} onPress={form.submit} {...button} />
    </>
  );
}

async function confirmDiscard(leave: () => void) {
  const confirmed = await requestConfirmation({
    title: i18n.t('form.discardTitle'),
    body: i18n.t('form.discardBody'),
    confirmLabel: i18n.t('form.discard'),
    cancelLabel: i18n.t('form.keepEditing'),
    danger: true,
  });
  if (confirmed) leave();
}

type FormFrameProps<Values extends FormikValues> = { form: Form<Values>; submitLabel: string };

/** A whole page for a form: a white card, its button pinned, and a question before edits are lost. */
export function FormScreen<Values extends FormikValues>(
  props: FormFrameProps<Values> & ScreenProps,
) {
  const { form, submitLabel, footer, children, ...screen } = props;
  const navigation = useNavigation();
  usePreventRemove(
    form.dirty && !form.isSubmitting,
    ({ data }) => void confirmDiscard(() => navigation.dispatch(data.action)),
  );
  return (
    <Screen
      {...screen}
      footer={
        <>
          {footer}
          <SubmitButton form={form} variant="gold" label={submitLabel} />
        </>
      }
    >
      <FormCard>{children}</FormCard>
    </Screen>
  );
}

/** The same for a short form, in a sheet. */
export function FormSheet<Values extends FormikValues>(
  props: FormFrameProps<Values> & SheetProps & { danger?: boolean },
) {
  const { form, submitLabel, danger, footer, onClose, ...sheet } = props;
  return (
    <Sheet
      {...sheet}
      onClose={form.dirty ? () => void confirmDiscard(onClose) : onClose}
      footer={
        <>
          <SubmitButton form={form} variant={danger ? 'danger' : 'action'} label={submitLabel} />
          {footer}
        </>
      }
    />
  );
}
