import { formatCalendarDate, formatMonth, formatShortAmount } from '@fullside/core';
import type { DuesGrid, Finances, Group } from '@fullside/core/wire';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Rows, Text, Touchable } from '../../components/ui';
import { formatStatus, statusStyles } from '../format';
import { DuesSheet, type DuesProps } from './DuesSheet';

const legendStatuses = ['paid', 'pending', 'unpaid', 'none'] as const;
const columnWidth = 'w-[19%]';

function DuesCell(props: DuesProps) {
  const { dues } = props;
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { icon, tint } = statusStyles[dues.status];
  const label = t('finances.dues.cell', {
    player: dues.displayName,
    month: formatMonth(dues.month),
    status: formatStatus(dues),
  });

  return (
    <>
      <Touchable
        aria-label={label}
        className={`items-center justify-center ${columnWidth}`}
        onPress={() => setIsOpen(true)}
      >
        {dues.status === 'partial' ? (
          <>
            <Text
              variant="caption"
              weight="bold"
              color={tint}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {formatShortAmount(dues.amountPaid)}
            </Text>
            <Text variant="tiny" color="muted" numberOfLines={1} adjustsFontSizeToFit>
              {t('finances.dues.ofDue', { due: formatShortAmount(dues.amountDue) })}
            </Text>
          </>
        ) : (
          <Icon name={icon} size={22} color={tint} />
        )}
      </Touchable>
      {isOpen && <DuesSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function Legend() {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap justify-center gap-x-4 gap-y-1">
      {legendStatuses.map((status) => (
        <View key={status} className="flex-row items-center gap-1">
          <Icon name={statusStyles[status].icon} size={14} color={statusStyles[status].tint} />
          <Text variant="caption" color="muted">
            {t(`finances.status.${status}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

type DuesTableProps = { group: Group; finances: Finances; grid: DuesGrid };

/** Members by month. The months are paged, not scrolled, so the names always stay in view. */
export function DuesTable({ group, finances, grid }: DuesTableProps) {
  const { t } = useTranslation();
  return (
    <>
      <Rows>
        <View className="min-h-11 flex-row items-center pl-4 pr-1">
          <Text variant="caption" weight="bold" color="muted" className="flex-1">
            {t('finances.fields.player')}
          </Text>
          {grid.months.map((month) => (
            <Text
              key={month}
              variant="caption"
              weight="bold"
              color={month === finances.currentMonth ? 'accent' : 'muted'}
              className={`text-center ${columnWidth}`}
            >
              {formatCalendarDate(month, 'MMM')}
            </Text>
          ))}
        </View>
        {grid.rows.map((row) => (
          <View
            key={row.membershipId}
            className={`min-h-12 flex-row pl-4 pr-1 ${row.membershipId === group.viewer.membershipId ? 'bg-accent-soft' : 'bg-card'}`}
          >
            <Text
              variant="small"
              weight="semibold"
              numberOfLines={2}
              className="my-1 min-w-0 flex-1 self-center"
            >
              {row.displayName}
            </Text>
            {row.dues.map((dues) => (
              <DuesCell key={dues.month} group={group} finances={finances} dues={dues} />
            ))}
          </View>
        ))}
      </Rows>
      <Legend />
    </>
  );
}
