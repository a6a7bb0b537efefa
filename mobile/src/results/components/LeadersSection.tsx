import {
  buildPodium,
  type MatchdayStat,
  type PodiumStep,
  type ResultSummary,
} from '@fullside/core';
import type { Matchday } from '@fullside/core/wire';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Callout, Icon, Section, statIcons, Text, Touchable } from '../../components/ui';
import { formatNames } from '../format';
import { useProfileHandler } from '../hooks';
import { LeadersSheet } from './LeadersSheet';
import { Podium } from './Podium';

type LeaderTileProps = { stat: MatchdayStat; step: PodiumStep; onPress: () => void };

function LeaderTile({ stat, step, onPress }: LeaderTileProps) {
  const { t } = useTranslation();
  return (
    <Touchable onPress={onPress} className="flex-1 gap-1 rounded-card bg-card px-4 py-3">
      <View className="flex-row items-center gap-1.5">
        <Icon name={statIcons[stat]} size={14} color="muted" />
        <Text variant="caption" color="muted" className="flex-1">
          {t(`results.leaders.${stat}`)}
        </Text>
      </View>
      <View className="grow flex-row items-center gap-2">
        <Text variant="stat" color="accent">
          {step.count}
        </Text>
        <Text variant="small" weight="bold" numberOfLines={3} className="min-w-0 flex-1">
          {formatNames(step.players, 2)}
        </Text>
      </View>
    </Touchable>
  );
}

type LeadersSectionProps = { matchday: Matchday; summary: ResultSummary };

function NoScorers({ matchday, summary }: LeadersSectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (summary.goalCount === 0) {
    return (
      <Callout
        icon="shield-checkmark-outline"
        title={t('results.leaders.goallessTitle')}
        text={t('results.leaders.goallessBody')}
      />
    );
  }
  return (
    <Callout
      tint="muted"
      icon={statIcons.goals}
      title={t('results.leaders.unnamedTitle')}
      text={t('results.leaders.unnamedBody')}
    >
      {matchday.viewer.role === 'admin' && (
        <Button
          compact
          label={t('results.leaders.addScorers')}
          onPress={() => navigation.navigate('Games', { matchdayId: matchday.id })}
        />
      )}
    </Callout>
  );
}

/** The top scorers' podium, and the leaders in assists and tackles. */
export function LeadersSection({ matchday, summary }: LeadersSectionProps) {
  const { t } = useTranslation();
  const getProfileHandler = useProfileHandler(matchday.groupId);
  const [openStat, setOpenStat] = useState<MatchdayStat>();
  const { leaders } = summary;
  const steps = buildPodium(leaders.goals);
  const showScorers = () => setOpenStat('goals');

  function handleStepPress({ players: [player, ...tiedPlayers] }: PodiumStep) {
    const openProfile = player && getProfileHandler(player);
    if (openProfile && tiedPlayers.length === 0) openProfile();
    else showScorers();
  }

  const tiles = (['assists', 'tackles'] as const).flatMap((stat) => {
    const [step] = buildPodium(leaders[stat]);
    return step ? (
      <LeaderTile key={stat} stat={stat} step={step} onPress={() => setOpenStat(stat)} />
    ) : (
      []
    );
  });
  const showAllButton = leaders.goals.length > 3 && (
    <Button
      compact
      variant="quiet"
      label={t('results.leaders.showAll', { count: leaders.goals.length })}
      onPress={showScorers}
      className="-mr-4"
    />
  );
  return (
    <Section title={t('results.leaders.goals')} action={showAllButton}>
      {steps.length > 0 ? (
        <Podium steps={steps} onPressStep={handleStepPress} />
      ) : (
        <NoScorers matchday={matchday} summary={summary} />
      )}
      {tiles.length > 0 && <View className="flex-row gap-3">{tiles}</View>}
      {openStat && (
        <LeadersSheet
          matchday={matchday}
          stat={openStat}
          leaders={leaders[openStat]}
          onClose={() => setOpenStat(undefined)}
        />
      )}
    </Section>
  );
}
