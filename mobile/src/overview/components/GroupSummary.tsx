import { formatMoney } from '@fullside/core';
import type { Group } from '@fullside/core/wire';
import { TabActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Row, Rows, Section, Text, type TextColor } from '../../components/ui';
import { InviteSheet } from '../../members';

function RowValue({ value, color = 'accent' }: { value: string | number; color?: TextColor }) {
  return (
    <View className="max-w-[50%] flex-row items-center gap-1">
      <Text weight="bold" color={color} className="shrink text-right">
        {value}
      </Text>
      <Icon name="chevron-forward" size={18} color="muted" />
    </View>
  );
}

export function GroupSummary({ group }: { group: Group }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isInviteOpen, setInviteOpen] = useState(false);
  const { id: groupId, balance, currency, memberCount, regularCount } = group;
  return (
    <Section title={t('overview.group')}>
      <Rows>
        <Row
          testID="group-balance"
          icon="wallet-outline"
          title={t('overview.balance')}
          trailing={
            <RowValue
              value={formatMoney(balance, currency)}
              color={Number(balance) < 0 ? 'bad' : 'accent'}
            />
          }
          onPress={() => navigation.dispatch(TabActions.jumpTo('Finances'))}
        />
        <Row
          icon="people-outline"
          title={t('overview.members')}
          subtitle={
            regularCount > 0 ? t('members.regularCount', { count: regularCount }) : undefined
          }
          trailing={<RowValue value={memberCount} />}
          onPress={() => navigation.navigate('Members', { groupId })}
        />
        {group.viewer.role === 'admin' && (
          <Row
            icon="person-add-outline"
            title={t('overview.shareInvite')}
            subtitle={t('overview.inviteHint')}
            onPress={() => setInviteOpen(true)}
          />
        )}
      </Rows>
      {isInviteOpen && <InviteSheet groupId={groupId} onClose={() => setInviteOpen(false)} />}
    </Section>
  );
}
