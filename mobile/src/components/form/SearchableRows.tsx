import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Rows, Text } from '../ui';
import { Input } from './Field';

const maxVisibleRows = 30;

type SearchableRowsProps<Item> = {
  /** Called with an empty `query` until the user types. */
  findMatches: (query: string) => Item[];
  renderRow: (item: Item) => ReactNode;
};

/** A search box above the first rows that match it, for a list in a sheet. */
export function SearchableRows<Item>({ findMatches, renderRow }: SearchableRowsProps<Item>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = findMatches(query);
  return (
    <>
      <Input
        label={t('form.search')}
        placeholder={t('form.search')}
        autoCorrect={false}
        value={query}
        onChangeText={setQuery}
      />
      {matches.length === 0 ? (
        <Text color="muted">{t('form.noMatch', { query })}</Text>
      ) : (
        <Rows>{matches.slice(0, maxVisibleRows).map(renderRow)}</Rows>
      )}
      {matches.length > maxVisibleRows && (
        <Text variant="small" color="muted">
          {t('form.keepTyping', { count: matches.length - maxVisibleRows })}
        </Text>
      )}
    </>
  );
}
