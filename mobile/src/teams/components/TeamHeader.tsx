import type { DraftTeam } from '@fullside/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Bib, Text } from '../../components/ui';

export function TeamHeader({ team, showsStrength }: { team: DraftTeam; showsStrength?: boolean }) {
  const { t } = useTranslation();
  return (
    <View
      testID={`team-header-${team.color}`}
      className="flex-row items-center gap-3 bg-row px-4 py-3"
    >
      <Bib color={team.color} size={28} />
      <Text variant="bar" role="heading" aria-level={2} numberOfLines={2} className="flex-1">
        {team.name}
      </Text>
      <Text variant="small" color="muted">
        {t('count.players', { count: team.players.length })}
      </Text>
      {showsStrength && (
        <Text variant="bar" color="accent" aria-hidden>
          {t('teams.rating', { value: team.strength })}
        </Text>
      )}
    </View>
  );
}
