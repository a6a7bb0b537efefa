import { formatMoney, type LedgerKind } from '@fullside/core';
import type { Finances } from '@fullside/core/wire';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, Text } from '../../components/ui';
import { kindStyles } from '../format';

// A longer balance doesn't fit a 320 px screen at the largest text size.
const maxLargeLength = 8;

type TotalProps = { label: string; amount: string; kind: LedgerKind };

function Total({ label, amount, kind }: TotalProps) {
  const { icon, tint } = kindStyles[kind];
  return (
    <View className="min-w-[45%] grow rounded-field bg-row px-3.5 py-3">
      <View className="flex-row items-center gap-1.5">
        <Icon name={icon} size={14} color={tint} />
        <Text variant="caption" color="muted">
          {label}
        </Text>
      </View>
      <Text weight="bold">{amount}</Text>
    </View>
  );
}

export function BalanceCard({ finances, currency }: { finances: Finances; currency: string }) {
  const { t } = useTranslation();
  const balance = formatMoney(finances.balance, currency);
  return (
    <Card>
      <View className="items-center pt-2">
        <Text variant="label">{t('finances.balance')}</Text>
        <Text
          testID="finances-balance"
          variant={balance.length > maxLargeLength ? 'stat' : 'score'}
          color={Number(finances.balance) < 0 ? 'bad' : 'accent'}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {balance}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-3">
        <Total
          label={t('finances.income')}
          amount={formatMoney(finances.income, currency)}
          kind="income"
        />
        <Total
          label={t('finances.expenses')}
          amount={formatMoney(finances.expenses, currency)}
          kind="expense"
        />
      </View>
    </Card>
  );
}
