import { limits } from '@fullside/core';
import { object } from 'yup';
import { requiredString, useForm } from '../components/form';
import { updateUser } from './api';

const schema = object({ displayName: requiredString(limits.nameLength) });

export const useNameForm = (displayName: string, onSaved?: () => void) =>
  useForm({
    initialValues: { displayName },
    schema,
    submit: (values) => updateUser(values),
    onSaved,
  });
