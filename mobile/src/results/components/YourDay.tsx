import { calculatePoints, type ResultSummary } from '@fullside/core';
import type { Matchday } from '@fullside/core/wire';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAwards } from '../../awards';
import { Bib, Card, Section, Text } from '../../components/ui';

type StatProps = { label: string; value: number; isKey?: boolean };

function Stat({ label, value, isKey }: StatProps) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      className={`flex-1 items-center rounded-field py-2 ${isKey ? 'bg-accent-soft' : 'bg-row'}`}
    >
      <Text variant="heading" color={isKey ? 'accent' : 'ink'} maxFontSizeMultiplier={1.2}>
        {value}
      </Text>
      <Text variant="caption" color="muted" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </View>
  );
}

/** The viewer's own numbers. Renders nothing for a viewer who did not attend. */
export function YourDay({ matchday, summary }: { matchday: Matchday; summary: ResultSummary }) {
  const { t } = useTranslation();
  const awards = useAwards(matchday).data?.awards ?? [];
  const isViewer = ({ membershipId }: { membershipId: string }) =>
    membershipId === matchday.viewer.membershipId;
  const totals = summary.attendees.find(({ player }) => isViewer(player));
  if (!totals) return null;

  const { team, games, wins, draws, losses } = totals;
  const awardCount = awards.filter((award) => award.winners.some(isViewer)).length;
  const hasWonOnlyGame = games === 1 && wins === 1;
  const details = [
    games > 1 && t('results.record', { wins, draws, losses }),
    awardCount > 0 && t('count.awards', { count: awardCount }),
  ].filter(Boolean);
  return (
    <Section title={t('results.yourDay.title')}>
      <Card testID="your-day">
        <View className="flex-row items-center gap-2.5">
          <Bib color={team.color} size={28} />
          <View className="flex-1">
            <Text weight="bold">
              {t(hasWonOnlyGame ? 'results.yourDay.win' : 'results.yourDay.played', {
                team: team.name,
              })}
            </Text>
            {details.length > 0 && (
              <Text variant="caption" color="muted">
                {details.join(' · ')}
              </Text>
            )}
          </View>
        </View>
        <View className="flex-row gap-2">
          <Stat label={t('results.yourDay.goals')} value={totals.goals} />
          <Stat label={t('results.yourDay.assists')} value={totals.assists} />
          <Stat label={t('results.yourDay.tackles')} value={totals.tackles} />
          <Stat
            isKey
            label={t('results.yourDay.points')}
            value={calculatePoints({ ...totals, awards: awardCount })}
          />
        </View>
      </Card>
    </Section>
  );
}
