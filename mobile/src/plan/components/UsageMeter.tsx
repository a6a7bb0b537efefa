import { formatCalendarDate, hasCapacity } from '@fullside/core';
import type { Plan } from '@fullside/core/wire';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Meter, Text } from '../../components/ui';
import { i18n } from '../../i18n';
import type { LimitName } from '../exceeded-limit';

export const formatResetDate = (plan: Plan) => formatCalendarDate(plan.resetsOn, 'd MMM');

function formatUsage(plan: Plan, name: LimitName) {
  const { used, limit } = plan[name];
  if (limit === null) return i18n.t('plan.usageUnlimited', { used });
  if (name !== 'matchdays') return i18n.t('plan.usage', { used, limit });
  return i18n.t('plan.usageWithReset', { used, limit, date: formatResetDate(plan) });
}

export function UsageMeter({ plan, name }: { plan: Plan; name: LimitName }) {
  const { t } = useTranslation();
  const usage = plan[name];
  return (
    <View className="gap-2 px-4 py-3.5">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="small" weight="semibold">
          {t(`plan.limit.${name}`)}
        </Text>
        <Text variant="small" color="muted">
          {formatUsage(plan, name)}
        </Text>
      </View>
      {usage.limit !== null && (
        <Meter fraction={usage.used / usage.limit} color={hasCapacity(usage) ? 'accent' : 'bad'} />
      )}
    </View>
  );
}
