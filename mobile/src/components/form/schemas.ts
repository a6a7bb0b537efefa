import { normalizeLine } from '@fullside/core';
import { string } from 'yup';
import { i18n } from '../../i18n';

/** Text that may be empty, measured as the server will measure it. */
export const optionalString = (max: number) =>
  string()
    .transform(normalizeLine)
    .max(max, () => i18n.t('form.tooLong', { max }));

export const requiredString = (max: number) =>
  optionalString(max).required(() => i18n.t('form.required'));
