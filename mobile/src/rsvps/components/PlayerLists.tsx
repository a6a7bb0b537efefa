import { canEditMatchday, findPlayerTeam, getLockedTeams, silentPlayers } from '@fullside/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Row } from '../../components/ui';
import { useRemindUnanswered } from '../hooks';
import type { SectionProps } from './matchday-props';
import { PlayerList } from './PlayerList';
import { TeamRoster } from './TeamRoster';

/** The teams, or the confirmed list before there are any, and then everyone else. */
export function PlayerLists(props: SectionProps) {
  const { matchday, onOpenSheet } = props;
  const { t } = useTranslation();
  const reminder = useRemindUnanswered(matchday.id);
  const { confirmed, waitlist, out, viewer, state } = matchday;
  const teams = getLockedTeams(matchday);
  const unanswered = silentPlayers(matchday);
  const canRecruit = viewer.role === 'admin' && state === 'open';
  const hasRecipients = unanswered.some(
    (player) => player.hasAccount && player.membershipId !== viewer.membershipId,
  );

  const guestButton = canRecruit && (
    <Button
      compact
      variant="quiet"
      className="-mr-4"
      icon="add"
      label={t('rsvps.marks.guest')}
      aria-label={t('rsvps.guest.add')}
      onPress={() => onOpenSheet({ type: 'guest' })}
    />
  );
  const remindButton = canRecruit && hasRecipients && (
    <Button
      compact
      variant="quiet"
      className="-mr-4"
      icon="notifications-outline"
      label={t('rsvps.remind.action')}
      loading={reminder.isPending}
      onPress={() => reminder.mutate()}
    />
  );
  const emptyRow = state === 'open' && (
    <Row
      icon="football-outline"
      title={t('rsvps.lists.emptyTitle')}
      subtitle={t('rsvps.lists.emptyBody')}
    />
  );

  return (
    <>
      {teams.length === 0 ? (
        <PlayerList
          {...props}
          kind="confirmed"
          players={confirmed}
          action={guestButton}
          emptyRow={emptyRow}
        />
      ) : (
        <>
          <View className="gap-3">
            {teams.map((team) => (
              <TeamRoster key={team.id} {...props} team={team} />
            ))}
          </View>
          <PlayerList
            {...props}
            kind="unassigned"
            players={confirmed.filter((rsvp) => !findPlayerTeam(matchday, rsvp.membershipId))}
          />
        </>
      )}
      <PlayerList {...props} kind="waitlist" players={waitlist} />
      <PlayerList {...props} kind="out" players={out} />
      {canEditMatchday(matchday) && (
        <PlayerList {...props} kind="unanswered" players={unanswered} action={remindButton} />
      )}
    </>
  );
}
