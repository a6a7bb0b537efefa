import { standingOf } from '@fullside/core';
import type { Matchday } from '@fullside/core/wire';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui';
import { useMatchdayControls } from '../../play';
import type { OptimisticMatchday } from '../../sync';
import { AnswerButtons } from './AnswerButtons';
import { CantComeButton } from './CantComeButton';
import { DestinationButton } from './DestinationButton';

function PlanButton({ groupId }: { groupId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('rsvps.step.seePlan')}
      onPress={() => navigation.navigate('Settings', { groupId })}
    />
  );
}

function BuildTeamsButton({ matchdayId }: { matchdayId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="gold"
      icon="shirt-outline"
      label={t('rsvps.step.buildTeams')}
      onPress={() => navigation.navigate('Teams', { matchdayId })}
    />
  );
}

function StartButton({ matchdayId }: { matchdayId: string }) {
  const { t } = useTranslation();
  const { startMatchday } = useMatchdayControls(matchdayId);
  return (
    <Button
      variant="gold"
      icon="play-outline"
      label={t('rsvps.step.start')}
      onPress={startMatchday}
    />
  );
}

function hasViewerAnsweredIn(matchday: Matchday) {
  const status = standingOf(matchday, matchday.viewer.membershipId)?.status;
  return status === 'in' || status === 'waitlist';
}

/** False when `MatchdayFooter` would be empty. */
export function hasFooterActions(matchday: Matchday) {
  if (matchday.state === 'locked')
    return matchday.viewer.role === 'admin' || hasViewerAnsweredIn(matchday);
  return matchday.state !== 'cancelled';
}

/** The viewer's own answer and, for an admin, the matchday's next step. */
export function MatchdayFooter({ matchday }: { matchday: OptimisticMatchday }) {
  const isAdmin = matchday.viewer.role === 'admin';
  switch (matchday.state) {
    case 'draft':
      return <PlanButton groupId={matchday.groupId} />;
    case 'open':
      return (
        <>
          <AnswerButtons matchday={matchday} compact={isAdmin} />
          {isAdmin && <BuildTeamsButton matchdayId={matchday.id} />}
        </>
      );
    case 'locked':
      return (
        <>
          {hasViewerAnsweredIn(matchday) && (
            <CantComeButton matchday={matchday} compact={isAdmin} />
          )}
          {isAdmin && <StartButton matchdayId={matchday.id} />}
        </>
      );
    case 'live':
      return (
        <>
          {!isAdmin && hasViewerAnsweredIn(matchday) && (
            <CantComeButton matchday={matchday} compact />
          )}
          <DestinationButton matchday={matchday} />
        </>
      );
    default:
      return <DestinationButton matchday={matchday} />;
  }
}
