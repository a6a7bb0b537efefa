import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui';

type ScheduleButtonProps = { groupId: string; primary?: boolean };

export function ScheduleButton({ groupId, primary }: ScheduleButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      compact={!primary}
      variant={primary ? 'gold' : 'quiet'}
      icon="add"
      label={t(primary ? 'overview.scheduleGame' : 'overview.schedule')}
      onPress={() => navigation.navigate('NewMatchday', { groupId })}
    />
  );
}
