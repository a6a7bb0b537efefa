import { findPlayerTeam, getDisplayName, isRosterEditable } from '@fullside/core';
import { useTranslation } from 'react-i18next';
import { Button, Callout } from '../../components/ui';
import type { SectionProps } from './matchday-props';

/** Prompts an admin to replace each player on a team who can't come. */
export function CantComeAlerts({ matchday, onOpenSheet }: SectionProps) {
  const { t } = useTranslation();
  if (matchday.viewer.role !== 'admin' || !isRosterEditable(matchday)) return null;

  return matchday.confirmed.map(({ membershipId, cantCome, noShow }) => {
    const team = findPlayerTeam(matchday, membershipId);
    if (!team || !cantCome || noShow) return null;
    const name = getDisplayName(matchday, membershipId);
    return (
      <Callout
        key={membershipId}
        icon="swap-horizontal-outline"
        title={t('rsvps.cantCome.alertTitle', { name })}
        text={t('rsvps.cantCome.alertBody', { team: team.name })}
      >
        <Button
          compact
          label={t('rsvps.substitute.replace', { name })}
          onPress={() => onOpenSheet({ type: 'substitute', vacancy: { replacesId: membershipId } })}
        />
      </Callout>
    );
  });
}
