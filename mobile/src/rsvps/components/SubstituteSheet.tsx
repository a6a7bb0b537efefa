import { getDisplayName, listSubstitutes, standingOf } from '@fullside/core';
import type { Matchday, RosterChange } from '@fullside/core/wire';
import { useTranslation } from 'react-i18next';
import { Button, MenuSheet } from '../../components/ui';
import { Avatar } from '../../photos';
import { changeRoster } from '../api';
import { useMatchdayMutation } from '../hooks';
import type { Vacancy } from './matchday-props';

type SubstituteSheetProps = {
  matchday: Matchday;
  vacancy: Vacancy;
  onAddGuest: () => void;
  onClose: () => void;
};

function createRosterChange(vacancy: Vacancy, substituteId: string): RosterChange {
  return 'team' in vacancy
    ? { type: 'assign', membershipId: substituteId, teamId: vacancy.team.id }
    : { type: 'replace', membershipId: vacancy.replacesId, replacementId: substituteId };
}

export function SubstituteSheet({ matchday, vacancy, onAddGuest, onClose }: SubstituteSheetProps) {
  const { t } = useTranslation();
  const roster = useMatchdayMutation(matchday.id, changeRoster);

  function describeAvailability(membershipId: string) {
    const standing = standingOf(matchday, membershipId);
    if (!standing) return t('rsvps.lists.unanswered');
    if (standing.rsvp.noShow) return t('rsvps.marks.noShow');
    if (standing.rsvp.cantCome) return t('rsvps.marks.cantCome');
    if (standing.status === 'waitlist')
      return t('rsvps.status.waitlist', { count: standing.position, ordinal: true });
    return t(standing.status === 'in' ? 'rsvps.lists.confirmed' : 'rsvps.lists.out');
  }

  const playerItems = listSubstitutes(matchday).map((player) => ({
    title: player.displayName,
    subtitle: describeAvailability(player.membershipId),
    leading: <Avatar person={player} />,
    onPress: () => roster.mutate(createRosterChange(vacancy, player.membershipId)),
  }));
  const title =
    'team' in vacancy
      ? t('rsvps.substitute.add', { team: vacancy.team.name })
      : t('rsvps.substitute.replace', { name: getDisplayName(matchday, vacancy.replacesId) });

  return (
    <MenuSheet
      title={title}
      subtitle={t('rsvps.substitute.subtitle')}
      onClose={onClose}
      items={playerItems}
      footer={
        <Button
          variant="secondary"
          icon="person-add-outline"
          label={t('rsvps.guest.add')}
          onPress={onAddGuest}
        />
      }
    />
  );
}
