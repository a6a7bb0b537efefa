import type { Group } from '@fullside/core/wire';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState, Row, Rows, Screen } from '../../components/ui';
import { useGroup } from '../../groups';
import { PlanSection } from '../../plan';
import { PlayersSection } from './PlayersSection';
import { SettingRows } from './SettingRows';
import { sheets, type SheetName } from './sheets';

function Settings({ group }: { group: Group }) {
  const { t } = useTranslation();
  const [sheetName, setSheetName] = useState<SheetName>();
  const isAdmin = group.viewer.role === 'admin';
  const OpenSheet = sheetName && sheets[sheetName];

  return (
    <>
      <PlayersSection group={group} />
      <SettingRows group={group} onOpenSheet={setSheetName} />
      {isAdmin && <PlanSection groupId={group.id} />}
      <Rows>
        <Row
          danger
          icon="exit-outline"
          title={t('settings.leave.action')}
          onPress={() => setSheetName('leave')}
        />
        {isAdmin && (
          <Row
            danger
            icon="trash-outline"
            title={t('settings.delete.action')}
            onPress={() => setSheetName('delete')}
          />
        )}
      </Rows>
      {OpenSheet && <OpenSheet group={group} onClose={() => setSheetName(undefined)} />}
    </>
  );
}

export function SettingsScreen({ groupId }: { groupId: string }) {
  const { t } = useTranslation();
  const query = useGroup(groupId);
  const isMember = query.data?.viewer.role === 'member';
  return (
    <Screen
      tone="light"
      title={t(isMember ? 'settings.memberTitle' : 'groups.settings')}
      subtitle={query.data?.name}
    >
      <QueryState query={query}>{(group) => <Settings group={group} />}</QueryState>
    </Screen>
  );
}
