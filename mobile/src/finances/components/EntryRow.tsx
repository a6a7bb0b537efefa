import type { Group, LedgerEntry } from '@fullside/core/wire';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile, Text, Touchable } from '../../components/ui';
import { joinParts } from '../../lib';
import { describeEntry, formatEntryDate, formatSignedAmount, kindStyles } from '../format';
import { EntrySheet } from './EntrySheet';

const voidedStyle = { icon: 'ban-outline', tint: 'muted' } as const;

export function EntryRow({ group, entry }: { group: Group; entry: LedgerEntry }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { voidReason } = entry;
  const { icon, tint } = voidReason ? voidedStyle : kindStyles[entry.kind];
  const description = voidReason
    ? t('finances.ledger.voidedWithReason', { reason: voidReason })
    : describeEntry(entry);

  return (
    <>
      <Touchable
        testID="ledger-entry"
        className="flex-row items-center gap-3 px-4 py-3"
        onPress={() => setIsOpen(true)}
      >
        <IconTile name={icon} tint={tint} />
        <View className="flex-1">
          <View className="flex-row flex-wrap gap-x-3">
            <Text
              weight="semibold"
              color={voidReason ? 'muted' : 'ink'}
              numberOfLines={1}
              className="grow basis-24"
            >
              {entry.payerName ?? entry.category}
            </Text>
            <Text
              weight="bold"
              color={tint === 'accent' ? 'ink' : tint}
              className={voidReason ? 'line-through' : 'no-underline'}
            >
              {formatSignedAmount(entry, group.currency)}
            </Text>
          </View>
          <Text variant="caption" color="muted" numberOfLines={2}>
            {joinParts([formatEntryDate(entry), description])}
          </Text>
        </View>
      </Touchable>
      {isOpen && <EntrySheet group={group} entry={entry} onClose={() => setIsOpen(false)} />}
    </>
  );
}
