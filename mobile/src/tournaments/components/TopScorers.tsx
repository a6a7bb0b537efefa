import type { Tournament } from '@fullside/core/wire';
import { useTranslation } from 'react-i18next';
import { Row, Rows, Section, Text } from '../../components/ui';
import { Avatar } from '../../photos';

const maxRank = 5;

export function TopScorers({ tournament }: { tournament: Tournament }) {
  const { t } = useTranslation();
  const scorers = tournament.topScorers.filter(({ rank }) => rank <= maxRank);
  if (scorers.length === 0) return null;
  return (
    <Section title={t('tournaments.topScorers')}>
      <Rows>
        {scorers.map((scorer) => (
          <Row
            key={scorer.membershipId}
            title={scorer.displayName}
            highlighted={scorer.membershipId === tournament.viewer.membershipId}
            leading={
              <>
                <Text variant="caption" weight="bold" color="muted">
                  {scorer.rank}
                </Text>
                <Avatar person={scorer} />
              </>
            }
            trailing={
              <Text variant="bar" color="accent">
                {scorer.goals}
              </Text>
            }
          />
        ))}
      </Rows>
    </Section>
  );
}
