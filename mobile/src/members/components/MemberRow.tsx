import type { Membership, Viewer } from '@fullside/core/wire';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, IconButton, Row } from '../../components/ui';
import { joinParts } from '../../lib';
import { Avatar } from '../../photos';

type MemberRowProps = {
  member: Membership;
  viewer: Viewer;
  onPress: () => void;
  onToggleRegular: () => void;
};

export function MemberRow({ member, viewer, onPress, onToggleRegular }: MemberRowProps) {
  const { t } = useTranslation();
  const { displayName: name, isRegular, skill } = member;
  const canEdit = viewer.role === 'admin';
  const details = [
    member.role === 'admin' && t('members.admin'),
    skill !== undefined && t('members.skillValue', { skill }),
    !member.userId && t('members.noAccount'),
  ];

  return (
    <View className="flex-row items-center border-b border-line pl-1 pr-5">
      <View className="flex-1">
        <Row
          leading={<Avatar person={member} />}
          title={member.id === viewer.membershipId ? t('members.you', { name }) : name}
          subtitle={joinParts(details)}
          trailing={null}
          onPress={onPress}
        />
      </View>
      {canEdit && (
        <IconButton
          role="checkbox"
          aria-checked={isRegular}
          label={t('members.regularToggle', { name })}
          icon={isRegular ? 'star' : 'star-outline'}
          variant={isRegular ? 'gold' : 'secondary'}
          onPress={onToggleRegular}
        />
      )}
      {!canEdit && isRegular && <Badge tint="accent" icon="star" label={t('members.regular')} />}
    </View>
  );
}
