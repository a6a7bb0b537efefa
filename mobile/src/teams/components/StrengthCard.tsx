import { getSizeDifference, maxBalancedGap, type DraftTeam } from '@fullside/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Card, Pop, Text } from '../../components/ui';
import { colors } from '../../theme';

/** Each team's strength over a bar in its bib colour. Uneven sizes add the average. */
export function StrengthCard({ title, teams }: { title: string; teams: DraftTeam[] }) {
  const { t } = useTranslation();
  const strengths = teams.map(({ strength }) => strength);
  const maxStrength = Math.max(...strengths);
  const gap = Math.round((maxStrength - Math.min(...strengths)) * 10) / 10;
  const showsAverage = getSizeDifference(teams) > 0;

  return (
    <Card>
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="label" className="shrink">
          {title}
        </Text>
        <Badge
          tint={gap <= maxBalancedGap ? 'good' : 'accent'}
          label={gap === 0 ? t('teams.even') : t('teams.gap', { value: gap })}
        />
      </View>
      <View className="flex-row gap-2">
        {teams.map(({ name, color, strength, players }) => (
          <View
            key={color}
            role="group"
            aria-label={t('teams.teamStrength', { team: name, value: strength })}
            className="flex-1 items-center gap-1"
          >
            <Pop trigger={strength}>
              <Text
                variant={teams.length > 3 ? 'heading' : 'stat'}
                color="accent"
                numberOfLines={1}
              >
                {t('teams.rating', { value: strength })}
              </Text>
            </Pop>
            <View className="h-1.5 flex-row self-stretch rounded-full bg-row">
              <View
                className="rounded-full"
                style={{ flex: strength, backgroundColor: colors.bib[color] }}
              />
              <View style={{ flex: maxStrength - strength }} />
            </View>
            <Text variant="caption" weight="semibold" numberOfLines={1}>
              {name}
            </Text>
            {showsAverage && players.length > 0 && (
              <Text variant="caption" color="muted">
                {t('teams.average', { value: strength / players.length })}
              </Text>
            )}
          </View>
        ))}
      </View>
    </Card>
  );
}
