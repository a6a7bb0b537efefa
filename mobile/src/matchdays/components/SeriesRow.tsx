import { formatInZone, formatShortTime } from '@fullside/core';
import type { Group, Matchday, SeriesSummary } from '@fullside/core/wire';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode, useNow } from '../../api';
import { MenuSheet, Row, showErrorToast, showToast } from '../../components/ui';
import { openDraft, stopSeries } from '../api';
import { useCacheMatchday } from '../hooks';

function useSeriesMutation(mutationFn: () => Promise<Matchday>, successMessage: string) {
  const cacheMatchday = useCacheMatchday();
  return useMutation({
    mutationFn,
    onSuccess: (matchday) => {
      cacheMatchday(matchday);
      showToast(successMessage);
    },
    onError: (error) => {
      // UpgradePrompt reports the plan limit.
      if (getErrorCode(error) !== 'plan_matchdays') showErrorToast(error);
    },
  });
}

/** A weekly series and when its next matchday opens. An admin can tap it to stop it. */
export function SeriesRow({ group, series }: { group: Group; series: SeriesSummary }) {
  const { t } = useTranslation();
  const now = useNow();
  const [isMenuOpen, setMenuOpen] = useState(false);
  const { lastMatchdayId, nextStartsAt, nextOpensAt, venue } = series;
  const open = useSeriesMutation(() => openDraft(lastMatchdayId), t('matchdays.series.opened'));
  const stop = useSeriesMutation(() => stopSeries(lastMatchdayId), t('matchdays.series.stopped'));

  const formatNext = (pattern: string) => formatInZone(nextStartsAt, group.timeZone, pattern);
  const title = t('matchdays.series.title', {
    weekday: formatNext('EEEE'),
    time: formatNext('HH:mm'),
  });
  const date = formatNext('d MMM');
  const subtitle = nextOpensAt
    ? t('matchdays.series.opens', { date, time: formatShortTime(nextOpensAt, group.timeZone, now) })
    : t('matchdays.series.waits', { date });

  return (
    <>
      <Row
        icon="repeat"
        title={title}
        subtitle={subtitle}
        onPress={group.viewer.role === 'admin' ? () => setMenuOpen(true) : undefined}
      />
      {isMenuOpen && (
        <MenuSheet
          title={title}
          subtitle={venue}
          onClose={() => setMenuOpen(false)}
          items={[
            nextOpensAt === null && {
              icon: 'lock-open-outline',
              title: t('matchdays.series.openNow'),
              subtitle: t('matchdays.series.openNowHint'),
              onPress: () => open.mutate(),
            },
            {
              danger: true,
              icon: 'stop-circle-outline',
              title: t('matchdays.series.stop'),
              subtitle: t('matchdays.series.stopHint'),
              onPress: () => stop.mutate(),
            },
          ]}
        />
      )}
    </>
  );
}
