import type { User } from '@fullside/core/wire';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNameForm } from '../../auth';
import { FormSheet, TextField } from '../../components/form';
import { Row, Rows, Section, showErrorToast } from '../../components/ui';
import { PhotoSourceSheet } from '../../photos';
import { saveProfilePhoto } from '../api';

function NameSheet({ displayName, onClose }: { displayName: string; onClose: () => void }) {
  const { t } = useTranslation();
  const form = useNameForm(displayName, onClose);
  return (
    <FormSheet
      form={form}
      title={t('account.name')}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="displayName"
        label={t('account.yourName')}
        hint={t('account.nameHint')}
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}

export function ProfileSection({ user }: { user: User }) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'name' | 'photo'>();
  const closeSheet = () => setOpenSheet(undefined);
  const savePhoto = useMutation({ mutationFn: saveProfilePhoto, onError: showErrorToast });
  const photoHint = t(user.photoUrl ? 'account.changePhoto' : 'account.addPhoto');

  return (
    <Section title={t('account.profile')}>
      <Rows>
        <Row
          icon="person-outline"
          title={t('account.name')}
          subtitle={user.displayName}
          onPress={() => setOpenSheet('name')}
        />
        <Row
          icon="camera-outline"
          title={t('account.photo')}
          subtitle={savePhoto.isPending ? t('account.savingPhoto') : photoHint}
          disabled={savePhoto.isPending}
          onPress={() => setOpenSheet('photo')}
        />
      </Rows>
      {openSheet === 'name' && <NameSheet displayName={user.displayName} onClose={closeSheet} />}
      {openSheet === 'photo' && (
        <PhotoSourceSheet
          title={t('account.photoTitle')}
          onPicked={savePhoto.mutate}
          onRemove={user.photoUrl ? () => savePhoto.mutate(null) : undefined}
          onClose={closeSheet}
        />
      )}
    </Section>
  );
}
