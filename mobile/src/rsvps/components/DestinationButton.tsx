import type { Matchday } from '@fullside/core/wire';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui';

const destinations = {
  locked: { screen: 'Matchday', label: 'seeTeams', icon: 'shirt-outline' },
  live: { screen: 'Live', label: 'live', icon: 'football-outline' },
  finished: { screen: 'Result', label: 'result', icon: 'trophy-outline' },
} as const;

/** Opens the main screen of a locked, live or finished matchday. */
export function DestinationButton({ matchday: { id, state } }: { matchday: Matchday }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (state !== 'locked' && state !== 'live' && state !== 'finished') return null;

  const { screen, label, icon } = destinations[state];
  return (
    <Button
      variant="gold"
      icon={icon}
      label={t(`rsvps.step.${label}`)}
      onPress={() => navigation.navigate(screen, { matchdayId: id })}
    />
  );
}
