import type { FormikValues } from 'formik';
import { View } from 'react-native';
import { ControlLabel, Segmented, Stepper, Toggle, type Option, type StepperProps } from '../ui';
import type { DateTimeInputProps } from './date-time-props';
import { DateTimeInput } from './DateTimeInput';
import { Field, Input, type InputProps } from './Field';
import { bindField, type FieldProps } from './useForm';

export function TextField<Values extends FormikValues>(
  props: FieldProps<Values, string> & InputProps,
) {
  const { form: _form, name: _name, hint, ...input } = props;
  const { value, error, onChange } = bindField<Values, string>(props);
  return (
    <Field label={props.label} hint={hint} error={error}>
      <Input value={value} invalid={Boolean(error)} onChangeText={onChange} {...input} />
    </Field>
  );
}

export function StepperField<Values extends FormikValues>(
  props: FieldProps<Values, number> & Pick<StepperProps, 'range' | 'step'>,
) {
  const { label, hint, range, step } = props;
  return (
    <View className="flex-row items-center gap-3">
      <ControlLabel label={label} hint={hint} />
      <Stepper label={label} range={range} step={step} {...bindField<Values, number>(props)} />
    </View>
  );
}

export function ToggleField<Values extends FormikValues>(props: FieldProps<Values, boolean>) {
  return <Toggle label={props.label} hint={props.hint} {...bindField<Values, boolean>(props)} />;
}

type Choice = string | number;

export function SegmentedField<Values extends FormikValues>(
  props: FieldProps<Values, Choice> & { options: Option<Choice>[] },
) {
  const { label, hint, options } = props;
  return (
    <Field label={label} hint={hint}>
      <Segmented label={label} options={options} {...bindField<Values, Choice>(props)} />
    </Field>
  );
}

export function DateTimeField<Values extends FormikValues>(
  props: FieldProps<Values, string> & Pick<DateTimeInputProps, 'mode'>,
) {
  const { label, hint, mode } = props;
  const { error, ...input } = bindField<Values, string>(props);
  return (
    <Field label={label} hint={hint} error={error}>
      <DateTimeInput label={label} mode={mode} {...input} />
    </Field>
  );
}
