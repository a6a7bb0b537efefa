import type { Player } from '@fullside/core/wire';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Text, Touchable } from '../../components/ui';
import { Avatar } from '../../photos';

type DraftPlayerRowProps = {
  player: Player;
  rating: number;
  isLast: boolean;
  dragHandle?: ReactNode;
  onPress: () => void;
};

export function DraftPlayerRow({
  player,
  rating,
  isLast,
  dragHandle,
  onPress,
}: DraftPlayerRowProps) {
  const { t } = useTranslation();
  return (
    <View
      testID="draft-player"
      className={`flex-row border-t border-line bg-card ${isLast ? 'rounded-b-card' : 'rounded-none'}`}
    >
      <Touchable
        aria-label={t('teams.movePlayer', { player: player.displayName })}
        onPress={onPress}
        className="flex-1 flex-row items-center gap-3 py-2.5 pl-4"
      >
        <Avatar person={player} size="small" />
        <Text weight="semibold" numberOfLines={2} className="min-w-0 flex-1">
          {player.displayName}
        </Text>
        {player.isGuest && <Badge label={t('teams.guest')} />}
        <Text variant="small" weight="bold" color="accent">
          {t('teams.rating', { value: rating })}
        </Text>
      </Touchable>
      {dragHandle ?? <View className="w-4" />}
    </View>
  );
}
