import { countFreeSpots } from '@fullside/core';
import type { Matchday } from '@fullside/core/wire';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/ui';
import { joinParts } from '../../lib';
import { formatPlayerCount } from '../format';

/** One segment for each spot, under the counts. */
export function SpotsMeter({ matchday }: { matchday: Matchday }) {
  const { t } = useTranslation();
  const { spotLimit, confirmed, waitlist, state } = matchday;
  const freeCount = state === 'open' ? countFreeSpots(matchday) : 0;
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text weight="bold">{formatPlayerCount(matchday)}</Text>
        <Text variant="small" color="muted">
          {joinParts([
            freeCount > 0 && t('rsvps.meter.free', { count: freeCount }),
            waitlist.length > 0 && t('rsvps.meter.waiting', { count: waitlist.length }),
          ])}
        </Text>
      </View>
      <View aria-hidden className={`flex-row ${spotLimit > 24 ? 'gap-px' : 'gap-1'}`}>
        {Array.from({ length: spotLimit }, (_, index) => (
          <View
            key={index}
            className={`h-2 flex-1 rounded-full ${index < confirmed.length ? 'bg-accent' : 'bg-line'}`}
          />
        ))}
      </View>
    </View>
  );
}
