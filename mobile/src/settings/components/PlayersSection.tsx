import type { Group } from '@fullside/core/wire';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, Rows, Section } from '../../components/ui';
import { InviteSheet } from '../../members';

export function PlayersSection({ group }: { group: Group }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isInviteOpen, setIsInviteOpen] = useState(false);
  const counts = [
    t('groups.memberCount', { count: group.memberCount }),
    t('members.regularCount', { count: group.regularCount }),
  ];

  return (
    <Section title={t('settings.sections.players')}>
      <Rows>
        <Row
          icon="people-outline"
          title={t('members.title')}
          subtitle={counts.join(' · ')}
          onPress={() => navigation.navigate('Members', { groupId: group.id })}
        />
        {group.inviteCode !== null && (
          <Row
            icon="qr-code-outline"
            title={t('members.invite.title')}
            subtitle={t('settings.inviteCode', { code: group.inviteCode })}
            onPress={() => setIsInviteOpen(true)}
          />
        )}
      </Rows>
      {isInviteOpen && <InviteSheet groupId={group.id} onClose={() => setIsInviteOpen(false)} />}
    </Section>
  );
}
