import type { Plan } from '@fullside/core/wire';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Callout } from '../../components/ui';
import { shareText } from '../../lib';
import { buildPublicUrl, services, type BillingService } from '../../services';
import { purchasePro, restorePro } from '../api';
import { useUpgrade } from '../hooks';

type UpgradeProps = { groupId: string; onUpgraded?: () => void };

function PurchaseButtons(props: UpgradeProps & { billing: BillingService }) {
  const { groupId, billing, onUpgraded } = props;
  const { t } = useTranslation();
  const purchase = useUpgrade(groupId, () => purchasePro(billing, groupId), onUpgraded);
  const restore = useUpgrade(groupId, () => restorePro(billing, groupId), onUpgraded);
  return (
    <View className="gap-1">
      <Button
        variant="gold"
        label={t('plan.upgrade')}
        loading={purchase.isPending}
        disabled={restore.isPending}
        onPress={() => purchase.mutate()}
      />
      <Button
        compact
        variant="quiet"
        label={t('plan.restore')}
        loading={restore.isPending}
        disabled={purchase.isPending}
        onPress={() => restore.mutate()}
      />
    </View>
  );
}

/** The purchase buttons, or whom to ask if the viewer can't buy Pro in this build. */
export function UpgradeActions({ plan, ...props }: UpgradeProps & { plan: Plan }) {
  const { t } = useTranslation();
  if (!plan.canUpgrade) return <Callout tint="muted" text={t('plan.askAdmin')} />;
  if (services.billing) return <PurchaseButtons {...props} billing={services.billing} />;

  const host = buildPublicUrl('').replace(/^https?:\/\//, '');
  const request = t('plan.request', { group: plan.groupName, groupId: props.groupId });
  return (
    <Callout text={t('plan.askOperator', { host })}>
      <Button
        compact
        icon="share-outline"
        label={t('plan.shareRequest')}
        onPress={() => void shareText(request)}
      />
    </Callout>
  );
}
