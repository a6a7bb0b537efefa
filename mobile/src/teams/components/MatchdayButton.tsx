import { StackActions, useNavigation } from '@react-navigation/native';
import { Button } from '../../components/ui';

export function MatchdayButton({ matchdayId, label }: { matchdayId: string; label: string }) {
  const navigation = useNavigation();
  return (
    <Button
      variant="secondary"
      label={label}
      onPress={() => navigation.dispatch(StackActions.popTo('Matchday', { matchdayId }))}
    />
  );
}
