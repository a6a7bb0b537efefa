import { formatKickoff, getZoneCity, parseKickoff, type WallTime } from '@fullside/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNow } from '../../api';
import { DateTimeField } from '../../components/form';
import { Callout, ErrorCallout, Text } from '../../components/ui';
import { getDeviceTimeZone } from '../../lib';
import { kickoffSchema, type MatchdayForm } from '../form-values';

type KickoffFieldsProps = { form: MatchdayForm; timeZone: string };

function tryParseKickoff(wallTime: WallTime, timeZone: string) {
  try {
    return { kickoff: parseKickoff(wallTime, timeZone) };
  } catch (error) {
    return { error };
  }
}

function KickoffNotes({ form: { values, initialValues }, timeZone }: KickoffFieldsProps) {
  const { t } = useTranslation();
  const now = useNow();
  if (!kickoffSchema.isValidSync(values)) return null;
  const { kickoff, error } = tryParseKickoff(values, timeZone);
  if (!kickoff) return <ErrorCallout error={error} />;

  const groupKickoff = formatKickoff(kickoff, timeZone);
  const deviceKickoff = formatKickoff(kickoff, getDeviceTimeZone());
  const isEdited = values.date !== initialValues.date || values.time !== initialValues.time;
  return (
    <>
      <Text variant="caption" color="muted">
        {groupKickoff === deviceKickoff
          ? groupKickoff
          : t('matchdays.form.zoneNote', {
              groupKickoff,
              deviceKickoff,
              city: getZoneCity(timeZone),
            })}
      </Text>
      {isEdited && kickoff < now && (
        <Callout tint="bad" icon="time-outline" text={t('matchdays.form.pastKickoff')} />
      )}
    </>
  );
}

export function KickoffFields({ form, timeZone }: KickoffFieldsProps) {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-x-2 gap-y-4">
        <View className="grow basis-36 android:basis-48">
          <DateTimeField form={form} name="date" mode="date" label={t('matchdays.form.date')} />
        </View>
        <View className="grow basis-32 android:basis-28">
          <DateTimeField form={form} name="time" mode="time" label={t('matchdays.form.time')} />
        </View>
      </View>
      <KickoffNotes form={form} timeZone={timeZone} />
    </View>
  );
}
