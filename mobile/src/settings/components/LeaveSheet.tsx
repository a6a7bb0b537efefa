import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button, ErrorCallout, Sheet } from '../../components/ui';
import { useMembers } from '../../groups';
import { leaveGroup } from '../api';
import { useExitGroup } from '../hooks';
import type { GroupSheetProps } from '../types';

export function LeaveSheet({ group, onClose }: GroupSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const exitGroup = useExitGroup(group.id);
  const admins = useMembers(group.id).data?.filter(({ role }) => role === 'admin');
  const isLastAdmin = group.viewer.role === 'admin' && admins?.length === 1;
  const leave = useMutation({
    mutationFn: () => leaveGroup(group),
    onSuccess() {
      onClose();
      return exitGroup(t('settings.leave.done', { group: group.name }));
    },
  });

  function openMembers() {
    onClose();
    navigation.navigate('Members', { groupId: group.id });
  }

  const footer = (
    <>
      <ErrorCallout error={leave.error} />
      {isLastAdmin ? (
        <Button label={t('settings.leave.chooseAdmin')} onPress={openMembers} />
      ) : (
        <Button
          variant="danger"
          label={t('settings.leave.action')}
          loading={leave.isPending}
          onPress={() => leave.mutate()}
        />
      )}
      <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
    </>
  );

  return (
    <Sheet
      title={t('settings.leave.title', { group: group.name })}
      subtitle={t(isLastAdmin ? 'settings.leave.lastAdmin' : 'settings.leave.body')}
      footer={footer}
      onClose={onClose}
    />
  );
}
