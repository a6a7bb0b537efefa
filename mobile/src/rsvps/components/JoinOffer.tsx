import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen, Skeleton } from '../../components/ui';

/**
 * Handles a 404, which is the same for a non-member as for a matchday that does not exist.
 * Redirects to the Join screen when the link has an `invite` code.
 */
export function JoinOffer({ matchdayId, invite }: { matchdayId: string; invite?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useEffect(() => {
    if (invite) navigation.dispatch(StackActions.replace('Join', { code: invite, matchdayId }));
  }, [invite, matchdayId, navigation]);

  if (invite) {
    return (
      <Screen title={t('rsvps.title')}>
        <Skeleton />
      </Screen>
    );
  }
  return (
    <Screen title={t('rsvps.title')}>
      <EmptyState
        icon="people-outline"
        title={t('rsvps.outsider.title')}
        body={t('rsvps.outsider.body')}
      >
        <Button
          variant="gold"
          label={t('rsvps.outsider.joinByCode')}
          onPress={() => navigation.dispatch(StackActions.replace('Join', { matchdayId }))}
        />
      </EmptyState>
    </Screen>
  );
}
