import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../api';
import { Button, Callout, QueryState, Row, Rows, Sheet } from '../../components/ui';
import type { ExceededLimit } from '../exceeded-limit';
import { usePlan } from '../hooks';
import { UpgradeActions } from './UpgradeActions';
import { formatResetDate, UsageMeter } from './UsageMeter';

export function UpgradeSheet({ groupId, name, onClose }: ExceededLimit & { onClose: () => void }) {
  const { t } = useTranslation();
  const planQuery = usePlan(groupId);
  const reason = t(`refusal.plan_${name}`);

  // A user who failed to join a full group is not a member, and can't read its plan.
  if (getErrorCode(planQuery.error) === 'not_found') {
    return (
      <Sheet title={t('plan.prompt.groupFull')} subtitle={reason} onClose={onClose}>
        <Callout text={t('plan.askAdmin')} />
      </Sheet>
    );
  }

  const footer = (
    <>
      {planQuery.data && (
        <UpgradeActions groupId={groupId} plan={planQuery.data} onUpgraded={onClose} />
      )}
      <Button compact variant="secondary" label={t('plan.prompt.dismiss')} onPress={onClose} />
    </>
  );
  return (
    <Sheet title={t('plan.prompt.title')} subtitle={reason} onClose={onClose} footer={footer}>
      <QueryState query={planQuery}>
        {(plan) => (
          <Rows>
            <UsageMeter plan={plan} name={name} />
            <Row
              icon="infinite-outline"
              title={t('plan.name.pro')}
              subtitle={t('plan.prompt.benefit')}
            />
            <Row
              icon="speedometer-outline"
              title={t('plan.name.free')}
              subtitle={t(`plan.prompt.alternative.${name}`, { date: formatResetDate(plan) })}
            />
          </Rows>
        )}
      </QueryState>
    </Sheet>
  );
}
