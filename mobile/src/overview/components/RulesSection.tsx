import type { Group } from '@fullside/core/wire';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Section, Text } from '../../components/ui';
import { RulesSheet } from '../../settings';

const collapsedSize = { lineCount: 8, characterCount: 500 };

function RulesText({ rules }: { rules: string }) {
  const { t } = useTranslation();
  const [isExpanded, setExpanded] = useState(false);
  const isLong =
    rules.length > collapsedSize.characterCount ||
    rules.split('\n').length > collapsedSize.lineCount;
  return (
    <>
      <Text
        variant="small"
        numberOfLines={isLong && !isExpanded ? collapsedSize.lineCount : undefined}
      >
        {rules}
      </Text>
      {isLong && (
        <Button
          compact
          variant="secondary"
          aria-expanded={isExpanded}
          label={t(isExpanded ? 'overview.rules.collapse' : 'overview.rules.expand')}
          onPress={() => setExpanded(!isExpanded)}
        />
      )}
    </>
  );
}

export function RulesSection({ group }: { group: Group }) {
  const { t } = useTranslation();
  const [isEditing, setEditing] = useState(false);
  const isAdmin = group.viewer.role === 'admin';
  const editButton = (
    <Button
      compact
      variant="quiet"
      label={t(group.rules ? 'overview.rules.edit' : 'overview.rules.write')}
      onPress={() => setEditing(true)}
    />
  );
  return (
    <Section title={t('overview.rules.title')} action={isAdmin && editButton}>
      <Card>
        {group.rules ? (
          <RulesText rules={group.rules} />
        ) : (
          <Text variant="small" color="muted">
            {t(isAdmin ? 'overview.rules.writeHint' : 'overview.rules.empty')}
          </Text>
        )}
      </Card>
      {isEditing && <RulesSheet group={group} onClose={() => setEditing(false)} />}
    </Section>
  );
}
