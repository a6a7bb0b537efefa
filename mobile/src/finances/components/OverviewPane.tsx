import type { Finances, Group } from '@fullside/core/wire';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button, pagePadding, Rows, Section, useRefreshControl } from '../../components/ui';
import { useLedger, useRefetchFinances } from '../hooks';
import { BalanceCard } from './BalanceCard';
import { CategoryTotals } from './CategoryTotals';
import { OwnDuesRow, PendingDuesRow } from './dues-rows';
import { EntryRow } from './EntryRow';
import { EmptyLedger } from './LedgerPane';

const latestEntryCount = 3;

type OverviewPaneProps = { group: Group; finances: Finances; onOpenLedger: () => void };

export function OverviewPane({ group, finances, onOpenLedger }: OverviewPaneProps) {
  const { t } = useTranslation();
  const refreshControl = useRefreshControl(useRefetchFinances(group.id));
  const entries = useLedger(group.id).data;
  const { ownDues, pendingDues } = finances;

  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={pagePadding}
      refreshControl={refreshControl}
    >
      <BalanceCard finances={finances} currency={group.currency} />
      {pendingDues.length > 0 && (
        <Section title={t('finances.dues.toConfirm')}>
          <Rows testID="pending-dues">
            {pendingDues.map((dues) => (
              <PendingDuesRow
                key={dues.payment?.id}
                group={group}
                finances={finances}
                dues={dues}
              />
            ))}
          </Rows>
        </Section>
      )}
      {ownDues.length > 0 && (
        <Section title={t('finances.dues.own')}>
          <Rows testID="own-dues">
            {ownDues.map((dues) => (
              <OwnDuesRow key={dues.month} group={group} finances={finances} dues={dues} />
            ))}
          </Rows>
        </Section>
      )}
      <CategoryTotals kind="expense" finances={finances} currency={group.currency} />
      <CategoryTotals kind="income" finances={finances} currency={group.currency} />
      {entries?.length === 0 && <EmptyLedger group={group} />}
      {entries && entries.length > 0 && (
        <Section
          title={t('finances.ledger.latest')}
          action={
            <Button
              compact
              variant="quiet"
              label={t('finances.ledger.seeAll')}
              onPress={onOpenLedger}
            />
          }
        >
          <Rows>
            {entries.slice(0, latestEntryCount).map((entry) => (
              <EntryRow key={entry.id} group={group} entry={entry} />
            ))}
          </Rows>
        </Section>
      )}
    </ScrollView>
  );
}
