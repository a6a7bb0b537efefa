import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button, Callout } from '../../components/ui';
import { useNotificationPermission } from '../hooks';

export function PermissionCallout() {
  const { t } = useTranslation();
  const { permission, requestPermission } = useNotificationPermission();
  return (
    <Callout
      icon="notifications-off-outline"
      title={t('notices.permissionTitle')}
      text={t('notices.permissionBody')}
    >
      <Button
        compact
        label={t('notices.turnOn')}
        onPress={() =>
          permission === 'blocked' ? void Linking.openSettings() : requestPermission()
        }
      />
    </Callout>
  );
}
