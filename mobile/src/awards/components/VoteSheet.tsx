import {
  findPlayer,
  matchdayStats,
  summarizeResult,
  type AwardCategory,
  type MatchdayTotals,
} from '@fullside/core';
import type { Matchday } from '@fullside/core/wire';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, CheckRow, ErrorCallout, Rows, Sheet } from '../../components/ui';
import { Avatar } from '../../photos';
import { useCastVote } from '../hooks';

/** Nominees are listed by the stat that is closest to each award. */
const sortKeys: Record<AwardCategory, (totals: MatchdayTotals) => number> = {
  mvp: ({ goals, assists }) => goals + assists,
  best_goal: ({ goals }) => goals,
  best_defender: ({ tackles }) => tackles,
};

function listNominees(matchday: Matchday, category: AwardCategory) {
  const getSortKey = sortKeys[category];
  return summarizeResult(matchday)
    .attendees.filter(({ player }) => player.membershipId !== matchday.viewer.membershipId)
    .sort((a, b) => getSortKey(b) - getSortKey(a));
}

type VoteSheetProps = { matchday: Matchday; category: AwardCategory; onClose: () => void };

export function VoteSheet({ matchday, category, onClose }: VoteSheetProps) {
  const { t } = useTranslation();
  const vote = useCastVote(matchday.id);
  const [nomineeId, setNomineeId] = useState<string | null>(null);
  const selectedName = findPlayer(matchday, nomineeId)?.displayName;

  const formatStats = (totals: MatchdayTotals) =>
    matchdayStats
      .filter((stat) => totals[stat] > 0)
      .map((stat) => t(`count.${stat}`, { count: totals[stat] }));

  const footer = (
    <>
      <ErrorCallout error={vote.error} />
      <Button
        label={
          selectedName ? t('awards.voteFor', { name: selectedName }) : t('awards.choosePlayer')
        }
        disabled={!nomineeId}
        loading={vote.isPending}
        onPress={() => nomineeId && vote.mutate({ category, nomineeId }, { onSuccess: onClose })}
      />
    </>
  );
  return (
    <Sheet
      title={t(`awards.question.${category}`)}
      subtitle={t('awards.voteIsFinal')}
      footer={footer}
      onClose={onClose}
    >
      <View role="radiogroup" aria-label={t(`awards.category.${category}`)}>
        <Rows>
          {listNominees(matchday, category).map((nominee) => (
            <CheckRow
              key={nominee.player.membershipId}
              role="radio"
              leading={<Avatar person={nominee.player} />}
              title={nominee.player.displayName}
              subtitle={[nominee.team.name, ...formatStats(nominee)].join(' · ')}
              checked={nominee.player.membershipId === nomineeId}
              onPress={() => setNomineeId(nominee.player.membershipId)}
            />
          ))}
        </Rows>
      </View>
    </Sheet>
  );
}
