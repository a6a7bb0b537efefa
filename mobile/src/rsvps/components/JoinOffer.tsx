import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen } from '../../components/ui';

/** For a 404, which is the same for a non-member as for a matchday that does not exist. */
export function JoinOffer({ matchdayId, invite }: { matchdayId: string; invite?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('rsvps.title')}>
      <EmptyState
        icon="people-outline"
        title={t('rsvps.outsider.title')}
        body={t(invite ? 'rsvps.outsider.invitedBody' : 'rsvps.outsider.body')}
      >
        <Button
          variant="gold"
          label={t(invite ? 'rsvps.outsider.join' : 'rsvps.outsider.joinByCode')}
          onPress={() =>
            navigation.dispatch(StackActions.replace('Join', { code: invite, matchdayId }))
          }
        />
      </EmptyState>
    </Screen>
  );
}
