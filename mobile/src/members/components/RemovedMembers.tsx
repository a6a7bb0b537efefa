import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button, Row, Rows, Section, showErrorToast, showToast } from '../../components/ui';
import { useRefetchGroup } from '../../groups';
import { restoreMember } from '../api';
import { useRemovedMembers } from '../hooks';

export function RemovedMembers({ groupId }: { groupId: string }) {
  const { t } = useTranslation();
  const { data: members = [] } = useRemovedMembers(groupId);
  const refetchGroup = useRefetchGroup(groupId);
  const restore = useMutation({
    mutationFn: restoreMember,
    async onSuccess({ displayName }) {
      await refetchGroup();
      showToast(t('members.restored', { name: displayName }));
    },
    onError: showErrorToast,
  });

  if (members.length === 0) return null;
  return (
    <Section title={t('members.removedSection')}>
      <Rows>
        {members.map((member) => (
          <Row
            key={member.id}
            title={member.displayName}
            trailing={
              <Button
                compact
                variant="secondary"
                label={t('members.restore')}
                aria-label={t('members.restoreLabel', { name: member.displayName })}
                loading={restore.isPending && restore.variables.id === member.id}
                onPress={() => restore.mutate(member)}
              />
            }
          />
        ))}
      </Rows>
    </Section>
  );
}
