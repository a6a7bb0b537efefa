import { limits, type PastedName } from '@fullside/core';
import { useTranslation } from 'react-i18next';
import { CheckRow, Icon, Row, Rows, Section } from '../../components/ui';

export type PreviewEntry = PastedName & { isSelected: boolean };

type NamePreviewProps = { entries: PreviewEntry[]; onToggle: (entry: PreviewEntry) => void };

// Bounds the rendering time after an accidental paste of a whole document.
const maxRowCount = 2 * limits.pastedNames;

export const isSelectable = ({ status }: PastedName) => status === 'new' || status === 'heading';

export function NamePreview({ entries, onToggle }: NamePreviewProps) {
  const { t } = useTranslation();

  function renderEntry(entry: PreviewEntry, index: number) {
    const { name, status, isSelected } = entry;
    const reason =
      status === 'new' ? undefined : t(`members.add.status.${status}`, { max: limits.nameLength });
    return isSelectable(entry) ? (
      <CheckRow
        key={index}
        title={name}
        subtitle={reason}
        checked={isSelected}
        onPress={() => onToggle(entry)}
      />
    ) : (
      <Row
        key={index}
        title={name}
        subtitle={reason}
        trailing={<Icon name="remove-outline" size={24} color="muted" />}
      />
    );
  }

  return (
    <Section title={t('members.add.preview')}>
      <Rows>{entries.slice(0, maxRowCount).map(renderEntry)}</Rows>
    </Section>
  );
}
