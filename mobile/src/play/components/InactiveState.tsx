import type { Matchday } from '@fullside/core/wire';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '../../components/ui';
import { useMatchdayControls } from '../controls';

const icons = {
  open: 'shirt-outline',
  locked: 'stopwatch-outline',
  finished: 'flag-outline',
  cancelled: 'close-circle-outline',
} as const;

/** Why a matchday has no games to show, and where to go instead. */
export function InactiveState({ matchday }: { matchday: Matchday }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: matchdayId, state, viewer } = matchday;
  const { startMatchday } = useMatchdayControls(matchdayId, { replace: true });
  const isAdmin = viewer.role === 'admin';
  const phase = state === 'draft' || state === 'live' ? 'open' : state;
  const openTeams = () => navigation.navigate('Teams', { matchdayId });

  return (
    <EmptyState
      icon={icons[phase]}
      title={t(`play.states.${phase}.title`)}
      body={t(`play.states.${phase}.body`)}
    >
      {state === 'open' && isAdmin && (
        <Button variant="gold" label={t('play.states.buildTeams')} onPress={openTeams} />
      )}
      {state === 'locked' && isAdmin && (
        <Button
          variant="gold"
          icon="play-outline"
          label={t('play.start')}
          onPress={startMatchday}
        />
      )}
      {state === 'locked' && (
        <Button variant="secondary" label={t('play.states.seeTeams')} onPress={openTeams} />
      )}
      {state === 'finished' && (
        <Button
          variant="gold"
          label={t('play.seeResult')}
          onPress={() => navigation.dispatch(StackActions.popTo('Result', { matchdayId }))}
        />
      )}
    </EmptyState>
  );
}
