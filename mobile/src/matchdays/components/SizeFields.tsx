import { getMinPlayerCount, limits } from '@fullside/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StepperField } from '../../components/form';
import { Chip } from '../../components/ui';
import { i18n } from '../../i18n';
import type { MatchdayForm, MatchdayValues } from '../form-values';

function formatTeamSize({ spotLimit, teamCount }: MatchdayValues) {
  const minPlayerCount = getMinPlayerCount(teamCount);
  if (spotLimit < minPlayerCount)
    return i18n.t('matchdays.form.tooFewSpots', { teamCount, count: minPlayerCount });

  const size = spotLimit / teamCount;
  return Number.isInteger(size)
    ? i18n.t('matchdays.form.evenSides', { count: size })
    : i18n.t('matchdays.form.unevenSides', { min: Math.floor(size), max: Math.ceil(size) });
}

type SizeFieldsProps = { form: MatchdayForm; defaultSpotLimit?: number };

export function SizeFields({ form, defaultSpotLimit }: SizeFieldsProps) {
  const { t } = useTranslation();
  const offersDefault =
    defaultSpotLimit !== undefined && defaultSpotLimit !== form.initialValues.spotLimit;
  return (
    <>
      <View className="gap-2">
        <StepperField
          form={form}
          name="spotLimit"
          label={t('matchdays.form.spotLimit')}
          hint={formatTeamSize(form.values)}
          range={limits.spotLimit}
        />
        {offersDefault && (
          <View className="flex-row">
            <Chip
              label={t('matchdays.form.defaultSpotLimit', { count: defaultSpotLimit })}
              onPress={() => void form.setFieldValue('spotLimit', defaultSpotLimit)}
            />
          </View>
        )}
      </View>
      <StepperField
        form={form}
        name="teamCount"
        label={t('matchdays.form.teamCount')}
        range={limits.teamCount}
      />
    </>
  );
}
