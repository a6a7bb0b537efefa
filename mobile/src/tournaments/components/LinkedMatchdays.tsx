import { formatKickoff } from '@fullside/core';
import type { Tournament } from '@fullside/core/wire';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Callout,
  IconButton,
  requestConfirmation,
  Row,
  Rows,
  Section,
  showErrorToast,
} from '../../components/ui';
import { addMatchday, removeMatchday } from '../api';
import { useCacheTournament, useOpenMatchday } from '../hooks';
import { getNextMatchday } from '../selectors';
import { MatchdayPicker } from './MatchdayPicker';

type MatchdayRowProps = { tournament: Tournament; matchday: Tournament['matchdays'][number] };

function MatchdayRow({ tournament, matchday }: MatchdayRowProps) {
  const { t } = useTranslation();
  const openMatchday = useOpenMatchday(tournament);
  const cacheTournament = useCacheTournament();
  const removal = useMutation({
    mutationFn: () => removeMatchday(tournament.id, matchday.id),
    onSuccess: cacheTournament,
    onError: showErrorToast,
  });
  const kickoff = formatKickoff(matchday.startsAt, tournament.timeZone);
  const isRemovable =
    tournament.viewer.role === 'admin' &&
    (matchday.state === 'open' || matchday.state === 'locked');

  async function confirmRemoval() {
    const confirmed = await requestConfirmation({
      title: t('tournaments.matchdays.removeTitle'),
      body: t('tournaments.matchdays.removeBody', { kickoff }),
      confirmLabel: t('tournaments.matchdays.removeConfirm'),
    });
    if (confirmed) removal.mutate();
  }

  return (
    <View className="flex-row items-center">
      <View className="flex-1">
        <Row
          icon={matchday.state === 'finished' ? 'checkmark-done-outline' : 'calendar-outline'}
          title={kickoff}
          subtitle={matchday.venue}
          trailing={isRemovable ? null : undefined}
          onPress={() => openMatchday(matchday.id)}
        />
      </View>
      {isRemovable && (
        <IconButton
          icon="close"
          className="mr-3"
          label={t('tournaments.matchdays.remove', { kickoff })}
          disabled={removal.isPending}
          onPress={() => void confirmRemoval()}
        />
      )}
    </View>
  );
}

export function LinkedMatchdays({ tournament }: { tournament: Tournament }) {
  const { t } = useTranslation();
  const cacheTournament = useCacheTournament();
  const [isAdding, setIsAdding] = useState(false);
  const { matchdays, state, viewer } = tournament;
  const needsMatchday = state !== 'finished' && !getNextMatchday(tournament);
  return (
    <Section title={t('tournaments.matchdays.title')}>
      {matchdays.length > 0 && (
        <Rows>
          {matchdays.map((matchday) => (
            <MatchdayRow key={matchday.id} tournament={tournament} matchday={matchday} />
          ))}
        </Rows>
      )}
      {needsMatchday && <Callout text={t('tournaments.matchdays.needed')} />}
      {viewer.role === 'admin' && state !== 'finished' && (
        <Button
          variant={needsMatchday ? 'gold' : 'secondary'}
          icon="add"
          label={t('tournaments.matchdays.add')}
          onPress={() => setIsAdding(true)}
        />
      )}
      {isAdding && (
        <MatchdayPicker
          groupId={tournament.groupId}
          timeZone={tournament.timeZone}
          teams={tournament.squads}
          onSelect={(body) => addMatchday(tournament.id, body).then(cacheTournament)}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Section>
  );
}
