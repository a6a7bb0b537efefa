import type { User } from '@fullside/core/wire';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { queryKeys, useSession } from '../../api';
import { updateUser } from '../../auth';
import {
  Card,
  Row,
  Rows,
  Screen,
  Section,
  showErrorToast,
  Stripes,
  Text,
  Toggle,
} from '../../components/ui';
import { Avatar } from '../../photos';
import { Surface } from '../../theme';
import { refreshUser } from '../api';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { ProfileSection } from './ProfileSection';
import { SignOutRow } from './SignOutRow';

function ProfileCard({ user }: { user: User }) {
  return (
    <Surface tone="dark" className="items-center gap-3 overflow-hidden rounded-card bg-page p-5">
      <Stripes />
      <Avatar person={user} size="huge" />
      <View className="self-stretch">
        <Text variant="heading" className="text-center">
          {user.displayName}
        </Text>
        <Text variant="small" color="muted" className="text-center">
          {user.email}
        </Text>
      </View>
    </Surface>
  );
}

function EmailToggle({ user }: { user: User }) {
  const { t } = useTranslation();
  const save = useMutation({
    mutationFn: (emailNotices: boolean) => updateUser({ emailNotices }),
    scope: { id: 'emailNotices' },
    onError: showErrorToast,
  });
  return (
    <Toggle
      label={t('account.emailNotices')}
      hint={t('account.emailNoticesHint')}
      value={save.isPending ? save.variables : user.emailNotices}
      onChange={save.mutate}
    />
  );
}

export function AccountScreen() {
  const { t } = useTranslation();
  const user = useSession(({ session }) => session?.user);
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);
  // Updates the stored session with changes made on another device.
  useQuery({ queryKey: queryKeys.me, queryFn: refreshUser });

  if (!user) return null;
  return (
    <Screen tone="light" title={t('account.title')}>
      <ProfileCard user={user} />
      <ProfileSection user={user} />
      <Section title={t('account.notices')}>
        <Card>
          <EmailToggle user={user} />
        </Card>
      </Section>
      <Rows>
        <SignOutRow />
        <Row
          danger
          icon="trash-outline"
          title={t('account.delete.action')}
          subtitle={t('account.delete.hint')}
          onPress={() => setIsDeleteOpen(true)}
        />
      </Rows>
      {isDeleteOpen && <DeleteAccountSheet onClose={() => setIsDeleteOpen(false)} />}
    </Screen>
  );
}
