import type { Team } from '@fullside/core/wire';
import { View } from 'react-native';
import { Bib, Text } from '../../components/ui';

export function TeamName({ team }: { team: Team }) {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <Bib color={team.color} size={22} />
      <Text weight="bold" numberOfLines={1} className="shrink">
        {team.name}
      </Text>
    </View>
  );
}
