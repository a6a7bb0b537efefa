import { formatInZone } from '@fullside/core';
import type { Plan } from '@fullside/core/wire';
import { useTranslation } from 'react-i18next';
import { QueryState, Row, Rows, Section } from '../../components/ui';
import { limitNames } from '../exceeded-limit';
import { usePlan } from '../hooks';
import { UpgradeActions } from './UpgradeActions';
import { UsageMeter } from './UsageMeter';

function PlanCard({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const subtitle = plan.expiresAt
    ? t('plan.proUntil', { date: formatInZone(plan.expiresAt, plan.timeZone, 'd MMM yyyy') })
    : t('plan.freeHint');
  return (
    <Rows testID="plan">
      <Row
        icon={plan.plan === 'pro' ? 'infinite-outline' : 'speedometer-outline'}
        title={t(`plan.name.${plan.plan}`)}
        subtitle={subtitle}
      />
      {limitNames.map((name) => (
        <UsageMeter key={name} plan={plan} name={name} />
      ))}
    </Rows>
  );
}

export function PlanSection({ groupId }: { groupId: string }) {
  const { t } = useTranslation();
  const planQuery = usePlan(groupId);
  return (
    <Section title={t('plan.title')}>
      <QueryState query={planQuery}>
        {(plan) => (
          <>
            <PlanCard plan={plan} />
            {plan.plan === 'free' && <UpgradeActions groupId={groupId} plan={plan} />}
          </>
        )}
      </QueryState>
    </Section>
  );
}
