import { getMinPlayerCount, usesSquads } from '@fullside/core';
import type { Matchday, PlayerRating } from '@fullside/core/wire';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getErrorMessage } from '../../api';
import { Button, Callout, EmptyState, Text } from '../../components/ui';
import { getSelectedPlayerIds } from '../draft';
import { useTeamDraft, type TeamDraft } from '../useTeamDraft';
import { DraftList } from './DraftList';
import { MatchdayButton } from './MatchdayButton';
import { SelectionCard } from './SelectionCard';
import { StrengthCard } from './StrengthCard';
import { TeamsFrame } from './TeamsFrame';

type DraftProps = { matchday: Matchday; draft: TeamDraft };

function BuilderFooter({ matchday, draft }: DraftProps) {
  const { t } = useTranslation();
  if (draft.isStale) {
    return (
      <>
        <Callout icon="people-outline" text={t('teams.stale')} />
        <Button variant="gold" label={t('teams.rebuild')} onPress={() => draft.rebuildDraft()} />
      </>
    );
  }
  return (
    <>
      {draft.isUneven && <Callout text={t('teams.uneven')} />}
      <View className="flex-row gap-2">
        {!usesSquads(matchday) && (
          <Button
            variant="secondary"
            icon="shuffle-outline"
            label={t('teams.regenerate')}
            onPress={draft.regenerateDraft}
            className="shrink grow"
          />
        )}
        <Button
          variant="gold"
          icon="lock-closed-outline"
          label={t('teams.lock.action')}
          disabled={draft.isUneven}
          onPress={() => void draft.lockDraft()}
          className="grow"
        />
      </View>
    </>
  );
}

function BuildRefusal({ matchday, draft }: DraftProps) {
  const { t } = useTranslation();
  if (usesSquads(matchday)) {
    return (
      <EmptyState
        icon="trophy-outline"
        title={t('teams.squads.invalidTitle')}
        body={getErrorMessage(draft.refusal)}
      />
    );
  }
  return (
    <EmptyState
      icon="people-outline"
      title={t('teams.notEnough.title')}
      body={t('teams.notEnough.body', {
        teams: matchday.teamCount,
        needed: getMinPlayerCount(matchday.teamCount),
        count: getSelectedPlayerIds(matchday, draft.selection).length,
      })}
    >
      <MatchdayButton matchdayId={matchday.id} label={t('teams.openMatchday')} />
    </EmptyState>
  );
}

export function TeamBuilder({
  matchday,
  ratings,
}: {
  matchday: Matchday;
  ratings: PlayerRating[];
}) {
  const { t } = useTranslation();
  const draft = useTeamDraft(matchday, ratings);

  if (draft.refusal) {
    return (
      <TeamsFrame matchday={matchday}>
        <SelectionCard matchday={matchday} draft={draft} />
        <BuildRefusal matchday={matchday} draft={draft} />
      </TeamsFrame>
    );
  }

  const header = (
    <View className="gap-3">
      <StrengthCard title={t('teams.strength')} teams={draft.teams} />
      <SelectionCard matchday={matchday} draft={draft} />
      <Text variant="caption" color="muted" className="text-center">
        {t('teams.hint')}
      </Text>
    </View>
  );
  return (
    <TeamsFrame
      matchday={matchday}
      layout="fixed"
      footer={<BuilderFooter matchday={matchday} draft={draft} />}
      onShare={draft.shareDraft}
    >
      <DraftList
        matchday={matchday}
        ratings={ratings}
        teams={draft.teams}
        header={header}
        onMove={draft.movePlayer}
      />
    </TeamsFrame>
  );
}
