import { formatMoney, type LedgerKind } from '@fullside/core';
import type { Finances } from '@fullside/core/wire';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Meter, Section, Text } from '../../components/ui';

type CategoryTotalsProps = { kind: LedgerKind; finances: Finances; currency: string };

/** Each category of one kind, with a bar for its share of that kind's total. */
export function CategoryTotals({ kind, finances, currency }: CategoryTotalsProps) {
  const { t } = useTranslation();
  const categories = finances.categories.filter((category) => category.kind === kind);
  const isIncome = kind === 'income';
  const kindTotal = Number(isIncome ? finances.income : finances.expenses);
  if (categories.length === 0) return null;

  return (
    <Section title={t(`finances.categories.${kind}`)}>
      <Card testID={`${kind}-categories`}>
        {categories.map(({ category, total }) => (
          <View key={category} className="gap-2 pb-1">
            <View className="flex-row gap-3">
              <Text variant="small" weight="semibold" className="flex-1">
                {category}
              </Text>
              <Text variant="small" weight="bold">
                {formatMoney(total, currency)}
              </Text>
            </View>
            <Meter fraction={Number(total) / kindTotal} color={isIncome ? 'good' : 'accent'} />
          </View>
        ))}
      </Card>
    </Section>
  );
}
