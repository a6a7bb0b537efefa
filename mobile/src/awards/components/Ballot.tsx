import {
  findPlayer,
  formatInZone,
  getAttendeeIds,
  getVotingDeadline,
  pointValues,
  type AwardCategory,
} from '@fullside/core';
import type { Award, Matchday } from '@fullside/core/wire';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Icon, Row, Rows, Text } from '../../components/ui';
import { awardIcons } from '../icons';
import { VoteSheet } from './VoteSheet';

type BallotRowProps = {
  matchday: Matchday;
  award: Award;
  /** Undefined for a viewer who did not attend. */
  onVote?: () => void;
};

function BallotRow({ matchday, award, onVote }: BallotRowProps) {
  const { t } = useTranslation();
  const title = t(`awards.category.${award.category}`);
  const icon = awardIcons[award.category];

  if (award.viewerNomineeId) {
    const name =
      findPlayer(matchday, award.viewerNomineeId)?.displayName ?? t('results.unknownPlayer');
    return (
      <Row
        icon={icon}
        title={title}
        subtitle={t('awards.votedFor', { name })}
        trailing={<Icon name="checkmark-circle" size={24} color="good" />}
      />
    );
  }
  return (
    <Row
      icon={icon}
      title={title}
      subtitle={t('awards.turnout', { count: award.voteCount })}
      trailing={
        onVote && (
          <Button
            compact
            label={t('awards.vote')}
            aria-label={t('awards.voteFor', { name: title })}
            onPress={onVote}
          />
        )
      }
    />
  );
}

/** The awards while voting is open. */
export function Ballot({ matchday, awards }: { matchday: Matchday; awards: Award[] }) {
  const { t } = useTranslation();
  const [openCategory, setOpenCategory] = useState<AwardCategory>();
  const canVote = getAttendeeIds(matchday).includes(matchday.viewer.membershipId);
  const deadline = getVotingDeadline(matchday);
  return (
    <>
      <Rows testID="awards">
        {awards.map((award) => (
          <BallotRow
            key={award.category}
            matchday={matchday}
            award={award}
            onVote={canVote ? () => setOpenCategory(award.category) : undefined}
          />
        ))}
      </Rows>
      {deadline && (
        <Text variant="caption" color="muted">
          {t(canVote ? 'awards.voterHint' : 'awards.spectatorHint', {
            deadline: formatInZone(deadline, matchday.timeZone, 'EEE HH:mm'),
            points: pointValues.award,
          })}
        </Text>
      )}
      {openCategory && (
        <VoteSheet
          matchday={matchday}
          category={openCategory}
          onClose={() => setOpenCategory(undefined)}
        />
      )}
    </>
  );
}
