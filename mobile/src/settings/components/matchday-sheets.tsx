import { defaultPriorityWindowHours, limits } from '@fullside/core';
import { useTranslation } from 'react-i18next';
import { bindField, StepperField, ToggleField } from '../../components/form';
import { Callout, Segmented, Toggle } from '../../components/ui';
import type { GroupSheetProps } from '../types';
import { SettingSheet } from './SettingSheet';

const priorityPresetHours = [12, 24, 48, 72];
const checkInPresetMinutes = [15, 30, 60, 90];

export function SpotLimitSheet(props: GroupSheetProps) {
  const { t } = useTranslation();
  const { defaultSpotLimit } = props.group;
  return (
    <SettingSheet {...props} title={t('settings.spots.title')} initialValues={{ defaultSpotLimit }}>
      {(form) => (
        <StepperField
          form={form}
          name="defaultSpotLimit"
          label={t('settings.spots.label')}
          hint={t('settings.spots.hint')}
          range={limits.spotLimit}
        />
      )}
    </SettingSheet>
  );
}

export function PrioritySheet(props: GroupSheetProps) {
  const { t } = useTranslation();
  const { priorityWindowHours, regularCount } = props.group;
  const presets = priorityPresetHours.map((count) => ({
    value: count,
    label: t('settings.priority.preset', { count }),
  }));

  return (
    <SettingSheet
      {...props}
      title={t('settings.priority.sheetTitle')}
      initialValues={{ priorityWindowHours }}
    >
      {(form) => {
        const field = {
          form,
          name: 'priorityWindowHours',
          label: t('settings.priority.label'),
        } as const;
        const { value: hours, onChange } = bindField<typeof form.values, number>(field);
        return (
          <>
            <Toggle
              label={t('settings.priority.title')}
              hint={t('settings.priority.hint')}
              value={hours > 0}
              onChange={(isOn) => onChange(isOn ? defaultPriorityWindowHours : 0)}
            />
            {hours > 0 && (
              <>
                <StepperField
                  {...field}
                  hint={t('settings.priority.value', { count: hours })}
                  range={{ ...limits.priorityWindowHours, min: 1 }}
                />
                <Segmented
                  label={t('settings.presets')}
                  options={presets}
                  value={hours}
                  onChange={onChange}
                />
                {regularCount === 0 && <Callout text={t('settings.priority.noRegulars')} />}
              </>
            )}
          </>
        );
      }}
    </SettingSheet>
  );
}

export function CheckInSheet(props: GroupSheetProps) {
  const { t } = useTranslation();
  const { checkInEnabled, checkInWindowMin } = props.group;
  const presets = checkInPresetMinutes.map((count) => ({
    value: count,
    label: t('settings.checkIn.preset', { count }),
  }));

  return (
    <SettingSheet
      {...props}
      title={t('settings.checkIn.title')}
      initialValues={{ checkInEnabled, checkInWindowMin }}
    >
      {(form) => {
        const field = {
          form,
          name: 'checkInWindowMin',
          label: t('settings.checkIn.label'),
        } as const;
        const { value: minutes, onChange } = bindField<typeof form.values, number>(field);
        return (
          <>
            <ToggleField
              form={form}
              name="checkInEnabled"
              label={t('settings.checkIn.toggle')}
              hint={t('settings.checkIn.hint')}
            />
            {form.values.checkInEnabled && (
              <>
                <StepperField
                  {...field}
                  hint={t('settings.checkIn.value', { count: minutes })}
                  range={limits.checkInWindowMin}
                  step={5}
                />
                <Segmented
                  label={t('settings.presets')}
                  options={presets}
                  value={minutes}
                  onChange={onChange}
                />
              </>
            )}
          </>
        );
      }}
    </SettingSheet>
  );
}
