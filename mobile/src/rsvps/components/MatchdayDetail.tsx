import { formatKickoff, getLockedTeams } from '@fullside/core';
import { useIsMutating, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { queryKeys } from '../../api';
import { IconButton, Screen, UnderlineTabs } from '../../components/ui';
import { joinParts } from '../../lib';
import { formatZoneNote } from '../format';
import { ActiveSheet } from './ActiveSheet';
import { ActivityLog } from './ActivityLog';
import { CantComeAlerts } from './CantComeAlerts';
import { DetailsCard } from './DetailsCard';
import type { MatchdayProps, SheetState } from './matchday-props';
import { hasFooterActions, MatchdayFooter } from './MatchdayFooter';
import { PlayerLists } from './PlayerLists';
import { StatusCard } from './StatusCard';

export function MatchdayDetail({ matchday, now }: MatchdayProps) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const [tab, setTab] = useState<'players' | 'log'>('players');
  const [sheet, setSheet] = useState<SheetState | null>(null);
  const { id, startsAt, timeZone, groupName, state } = matchday;
  const isSaving = useIsMutating({ mutationKey: queryKeys.matchday(id) }) > 0;
  const hasTeams = getLockedTeams(matchday).length > 0;
  const tabs = [
    { value: 'players', label: t(hasTeams ? 'rsvps.tabs.teams' : 'rsvps.tabs.players') },
    { value: 'log', label: t('rsvps.tabs.log') },
  ] as const;

  return (
    <>
      <Screen
        title={formatKickoff(startsAt, timeZone)}
        subtitle={isSaving ? t('rsvps.saving') : joinParts([formatZoneNote(matchday), groupName])}
        actions={
          <IconButton
            icon="ellipsis-horizontal"
            label={t('common.more')}
            onPress={() => setSheet({ type: 'menu' })}
          />
        }
        footer={hasFooterActions(matchday) && <MatchdayFooter matchday={matchday} />}
        onRefresh={() => queryClient.invalidateQueries({ queryKey: queryKeys.matchdayRoot(id) })}
      >
        <View className="gap-3">
          <StatusCard matchday={matchday} now={now} />
          <CantComeAlerts matchday={matchday} onOpenSheet={setSheet} />
          <DetailsCard matchday={matchday} now={now} />
          {state !== 'draft' && (
            <UnderlineTabs
              label={t('rsvps.tabs.label')}
              options={tabs}
              value={tab}
              onChange={setTab}
            />
          )}
        </View>
        {tab === 'log' && <ActivityLog matchday={matchday} />}
        {tab === 'players' && state !== 'draft' && (
          <PlayerLists matchday={matchday} onOpenSheet={setSheet} />
        )}
      </Screen>
      {sheet && (
        <ActiveSheet
          sheet={sheet}
          matchday={matchday}
          now={now}
          onOpenSheet={setSheet}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
