import { useMutation } from '@tanstack/react-query';
import { useFormik, type FormikValues } from 'formik';
import type { AnyObjectSchema } from 'yup';

type FormOptions<Values, Saved> = {
  initialValues: Values;
  schema?: AnyObjectSchema;
  /** What it throws is shown by `SubmitButton`, and everything typed stays. */
  submit: (values: Values) => Promise<Saved>;
  onSaved?: (saved: Saved, values: Values) => unknown;
};

/** Formik and yup, with the save as a mutation. Hand the result to each field as `form`. */
export function useForm<Values extends FormikValues, Saved>(options: FormOptions<Values, Saved>) {
  const { initialValues, schema, submit, onSaved } = options;
  const save = useMutation({
    mutationFn: (values: Values) => submit(values),
    onSuccess: (saved, values) => onSaved?.(saved, values),
  });
  const formik = useFormik({
    initialValues,
    validationSchema: schema,
    onSubmit: (values, { resetForm, setSubmitting }) =>
      save.mutate(values, {
        onSuccess: () => resetForm({ values }),
        onError: () => setSubmitting(false),
      }),
  });
  return {
    ...formik,
    saveError: save.error,
    submit: () => void (formik.isSubmitting || formik.submitForm()),
  };
}

export type Form<Values extends FormikValues> = ReturnType<typeof useForm<Values, unknown>>;

export type FieldProps<Values extends FormikValues, Value> = {
  form: Form<Values>;
  name: { [Name in keyof Values]: Values[Name] extends Value ? Name : never }[keyof Values] &
    string;
  label: string;
  hint?: string;
};

/** One field's value, its setter, and its error once the user has tried to save. */
export function bindField<Values extends FormikValues, Value>({
  form,
  name,
}: FieldProps<Values, Value>) {
  const { value, error } = form.getFieldMeta(name) as { value: Value; error?: string };
  return {
    value,
    // Not on leaving the field: the error would move the button from under the thumb.
    error: form.submitCount > 0 ? error : undefined,
    onChange: (next: Value) => void form.setFieldValue(name, next),
  };
}
