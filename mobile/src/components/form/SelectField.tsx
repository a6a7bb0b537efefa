import { searchable } from '@fullside/core';
import type { FormikValues } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckRow, Rows, Sheet, type Option } from '../ui';
import { Field, PickerButton } from './Field';
import { SearchableRows } from './SearchableRows';
import { bindField, type FieldProps } from './useForm';

/** `keywords` are searched but not shown. */
export type SelectOption = Option<string> & { detail?: string; keywords?: string };

const minOptionsForSearch = 9;

function filterOptions(options: SelectOption[], query: string) {
  const words = searchable(query).split(' ');
  const hasWords = (text: string) => words.every((word) => text.includes(word));
  const byLabel = options.filter(({ label }) => hasWords(searchable(label)));
  const byAnything = options.filter((option) =>
    hasWords(searchable(Object.values(option).join(' '))),
  );
  return [...new Set([...byLabel, ...byAnything])];
}

type OptionSheetProps = {
  title: string;
  options: SelectOption[];
  value: string;
  onSelect: (value: string) => void;
  onClose: () => void;
};

function OptionSheet({ title, options, value, onSelect, onClose }: OptionSheetProps) {
  const selectedOptions = options.filter((option) => option.value === value);
  const findMatches = (query: string) =>
    query ? filterOptions(options, query) : [...new Set([...selectedOptions, ...options])];
  const renderOption = (option: SelectOption) => (
    <CheckRow
      key={option.value}
      role="radio"
      title={option.label}
      subtitle={option.detail}
      checked={option.value === value}
      onPress={() => onSelect(option.value)}
    />
  );

  return (
    <Sheet title={title} onClose={onClose}>
      {options.length >= minOptionsForSearch ? (
        <SearchableRows findMatches={findMatches} renderRow={renderOption} />
      ) : (
        <Rows>{options.map(renderOption)}</Rows>
      )}
    </Sheet>
  );
}

type SelectFieldProps<Values extends FormikValues> = FieldProps<Values, string> & {
  options: SelectOption[];
  disabled?: boolean;
};

/** One of many, chosen in a sheet that can be searched when the list is long. */
export function SelectField<Values extends FormikValues>(props: SelectFieldProps<Values>) {
  const { label, hint, options, disabled } = props;
  const { t } = useTranslation();
  const { value, error, onChange } = bindField<Values, string>(props);
  const [open, setOpen] = useState(false);
  const text =
    options.find((option) => option.value === value)?.label ?? (value || t('form.choose'));

  function selectOption(selected: string) {
    onChange(selected);
    setOpen(false);
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <PickerButton
        label={label}
        text={text}
        icon="chevron-down"
        disabled={disabled}
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onSelect={selectOption}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}
