import { hasCapacity, limits, parsePastedNames } from '@fullside/core';
import { useNavigation } from '@react-navigation/native';
import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { FormScreen, TextField, useForm } from '../../components/form';
import {
  Button,
  Callout,
  Screen,
  showErrorToast,
  showToast,
  UnavailableState,
} from '../../components/ui';
import { useGroup, useMembers, useRefetchGroup } from '../../groups';
import { usePlan } from '../../plan';
import { addPlayers } from '../api';
import { isSelectable, NamePreview, type PreviewEntry } from './NamePreview';

const getSelectedNames = (entries: PreviewEntry[]) =>
  entries.filter((entry) => entry.isSelected).map((entry) => entry.name);

function PlanWarning({ groupId, addedCount }: { groupId: string; addedCount: number }) {
  const { t } = useTranslation();
  const usage = usePlan(groupId).data?.members;
  if (!usage?.limit || hasCapacity(usage, addedCount)) return null;
  return (
    <Callout text={t('members.add.overPlan', { count: Math.max(0, usage.limit - usage.used) })} />
  );
}

export function AddPlayersScreen({ groupId }: { groupId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const group = useGroup(groupId).data;
  const existingNames = useMembers(groupId).data?.map(({ displayName }) => displayName) ?? [];
  const refetchGroup = useRefetchGroup(groupId);
  const [selectionByName, setSelectionByName] = useState(new Map<string, boolean>());

  const buildEntries = (text: string) =>
    parsePastedNames(text, existingNames).map((entry) => ({
      ...entry,
      isSelected:
        isSelectable(entry) && (selectionByName.get(entry.name) ?? entry.status === 'new'),
    }));
  const toggleEntry = ({ name, isSelected }: PreviewEntry) =>
    setSelectionByName(new Map(selectionByName).set(name, !isSelected));

  const textSchema = string().test('names', (text = '', { createError }) => {
    const count = getSelectedNames(buildEntries(text)).length;
    if (count === 0) return createError({ message: t('members.add.noNewNames') });
    if (count <= limits.pastedNames) return true;
    return createError({ message: t('members.add.tooMany', { count, max: limits.pastedNames }) });
  });
  const form = useForm({
    initialValues: { text: '' },
    schema: object({ text: textSchema }),
    submit: ({ text }) => addPlayers(groupId, getSelectedNames(buildEntries(text))),
    async onSaved(added) {
      navigation.goBack();
      await refetchGroup();
      showToast(t('members.add.done', { count: added.length }));
    },
  });
  const entries = buildEntries(form.values.text);
  const selectedCount = getSelectedNames(entries).length;

  function pasteClipboard() {
    getStringAsync().then((text) => void form.setFieldValue('text', text), showErrorToast);
  }

  if (group?.viewer.role === 'member') {
    return (
      <Screen title={t('members.add.title')} subtitle={group.name}>
        <UnavailableState reason={t('refusal.admin_only')} />
      </Screen>
    );
  }
  return (
    <FormScreen
      form={form}
      title={t('members.add.title')}
      subtitle={group?.name}
      submitLabel={t('members.add.submit', { count: selectedCount })}
      footer={<PlanWarning groupId={groupId} addedCount={selectedCount} />}
    >
      <TextField
        form={form}
        name="text"
        label={t('members.add.names')}
        hint={t('members.add.hint')}
        placeholder={t('members.add.placeholder')}
        multiline
        autoCapitalize="words"
        autoCorrect={false}
      />
      {form.values.text === '' && (
        <Button
          variant="secondary"
          icon="clipboard-outline"
          label={t('members.add.paste')}
          onPress={pasteClipboard}
        />
      )}
      {entries.length > 0 && <NamePreview entries={entries} onToggle={toggleEntry} />}
    </FormScreen>
  );
}
