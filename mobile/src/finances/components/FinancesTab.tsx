import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QueryState, UnderlineTabs } from '../../components/ui';
import { GroupTab } from '../../groups';
import { useFinances } from '../hooks';
import { ActionBar } from './ActionBar';
import { DuesPane } from './DuesPane';
import { LedgerPane } from './LedgerPane';
import { OverviewPane } from './OverviewPane';

const panes = ['overview', 'dues', 'ledger'] as const;

export function FinancesTab({ groupId }: { groupId: string }) {
  const { t } = useTranslation();
  const [pane, setPane] = useState<(typeof panes)[number]>('overview');
  const financesQuery = useFinances(groupId);
  const options = panes.map((value) => ({ value, label: t(`finances.tabs.${value}`) }));

  return (
    <GroupTab groupId={groupId} layout="fixed">
      {(group) => (
        <QueryState query={financesQuery} inset>
          {(finances) => (
            <>
              <View className="px-5">
                <UnderlineTabs
                  label={t('common.tabs.Finances')}
                  options={options}
                  value={pane}
                  onChange={setPane}
                />
              </View>
              {pane === 'overview' && (
                <OverviewPane
                  group={group}
                  finances={finances}
                  onOpenLedger={() => setPane('ledger')}
                />
              )}
              {pane === 'dues' && <DuesPane group={group} finances={finances} />}
              {pane === 'ledger' && <LedgerPane group={group} />}
              <ActionBar
                group={group}
                finances={finances}
                adminAction={pane === 'dues' ? 'recordCash' : 'addEntry'}
              />
            </>
          )}
        </QueryState>
      )}
    </GroupTab>
  );
}
