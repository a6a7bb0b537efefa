import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Card } from './Card';
import { NameText } from './NameText';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type TableRow = {
  key: string;
  rank: number;
  name: string;
  leading?: ReactNode;
  highlighted?: boolean;
};

export type TableColumn<Row> = {
  key: string;
  /** Two or three letters; `label` is what they stand for. */
  heading: string;
  label: string;
  value: (row: Row) => string | number;
};

type TableProps<Row> = {
  nameHeading: string;
  rows: Row[];
  columns: TableColumn<Row>[];
  /** The column shown in gold: what the rows are ordered by. */
  keyColumn: string;
  onSort?: (columnKey: string) => void;
  onPressRow?: (row: Row) => void;
};

/** A table in one card. Ranks and names stay pinned while the numbers scroll, if they must. */
export function Table<Row extends TableRow>(props: TableProps<Row>) {
  const { nameHeading, rows, columns, keyColumn, onSort, onPressRow } = props;
  // The two halves line up only if every row is as high as every other.
  const height = 48 * Math.min(Math.max(useWindowDimensions().fontScale, 1), 1.6);
  const RowView = onPressRow ? Touchable : View;
  const Heading = onSort ? Touchable : View;
  const cell = `grow items-center justify-center ${onSort ? 'w-11' : 'w-8'}`;
  const getRowProps = (row: Row) => ({
    style: { height },
    className: `flex-row items-center border-t border-line ${row.highlighted ? 'bg-accent-soft' : 'bg-card'}`,
    ...(onPressRow && { onPress: () => onPressRow(row) }),
  });
  const getAccessibilityLabel = (row: Row) =>
    [
      `${row.rank}. ${row.name}`,
      ...columns.map(({ label, value }) => `${label} ${value(row)}`),
    ].join(', ');

  return (
    <Card flush className="flex-row">
      <View className="w-[42%]">
        <View style={{ height }} className="justify-center pl-4">
          <Text variant="caption" weight="bold" color="muted">
            {nameHeading}
          </Text>
        </View>
        {rows.map((row) => (
          <RowView
            key={row.key}
            accessible
            role={onPressRow ? 'button' : 'group'}
            aria-label={getAccessibilityLabel(row)}
            {...getRowProps(row)}
          >
            <Text variant="caption" weight="bold" color="muted" className="ml-1.5 w-7 text-center">
              {row.rank}
            </Text>
            {row.leading ? <View className="mr-1.5">{row.leading}</View> : null}
            <NameText name={row.name} variant="small" weight="semibold" className="flex-1" />
          </RowView>
        ))}
      </View>
      <ScrollView horizontal tabIndex={0} className="flex-1" contentContainerClassName="grow">
        <View className="grow">
          <View style={{ height }} className="flex-row pr-1.5">
            {columns.map(({ key, heading, label }) => (
              <Heading
                key={key}
                className={cell}
                {...(onSort && { 'aria-label': label, onPress: () => onSort(key) })}
              >
                <Text
                  variant="caption"
                  weight="bold"
                  color={key === keyColumn ? 'accent' : 'muted'}
                  maxFontSizeMultiplier={1.2}
                >
                  {heading}
                </Text>
              </Heading>
            ))}
          </View>
          {rows.map((row) => (
            <RowView key={row.key} aria-hidden tabIndex={-1} {...getRowProps(row)}>
              {columns.map(({ key, value }) => (
                <View key={key} className={cell}>
                  <Text
                    variant="small"
                    maxFontSizeMultiplier={1.2}
                    {...(key === keyColumn && { weight: 'bold', color: 'accent' })}
                  >
                    {value(row)}
                  </Text>
                </View>
              ))}
              <View className="w-1.5" />
            </RowView>
          ))}
        </View>
      </ScrollView>
    </Card>
  );
}
