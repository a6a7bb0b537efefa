import { formatTimeZoneName } from '@fullside/core';
import { useQuery } from '@tanstack/react-query';
import type { FormikValues } from 'formik';
import { queryKeys } from '../../api';
import { bindField, SelectField, type FieldProps, type SelectOption } from '../../components/form';

// A dynamic import keeps the time zone database out of the entry bundle.
async function loadOptions(): Promise<SelectOption[]> {
  const { rawTimeZones } = await import('@vvo/tzdb');
  return rawTimeZones
    .map((zone) => ({
      value: zone.name,
      label: formatTimeZoneName(zone.name),
      detail: `${zone.countryName} · ${zone.alternativeName}`,
      keywords: [...zone.group, ...zone.mainCities].join(' '),
    }))
    .sort((a, b) => (a.value < b.value ? -1 : 1));
}

export function TimeZoneField<Values extends FormikValues>(props: FieldProps<Values, string>) {
  const { data: options = [] } = useQuery({
    queryKey: queryKeys.timeZones,
    queryFn: loadOptions,
    networkMode: 'always',
    staleTime: Infinity,
    meta: { persist: false },
  });
  // The device's zone can be an alias that the database lists under another name.
  const { value } = bindField<Values, string>(props);
  const isListed = options.some((option) => option.value === value);
  const currentOption = { value, label: formatTimeZoneName(value) };
  return <SelectField {...props} options={isListed ? options : [currentOption, ...options]} />;
}
