import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, QueryState, Section, ShowMore, Touchable } from '../../components/ui';
import { GroupTab, useGroup } from '../../groups';
import { useTournaments } from '../hooks';
import { TournamentCard } from './TournamentCard';

export function TournamentsTab({ groupId }: { groupId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useGroup(groupId).data?.viewer.role === 'admin';
  const query = useTournaments(groupId);

  const createButton = (
    <Button
      variant="gold"
      icon="add"
      label={t('tournaments.new')}
      onPress={() => navigation.navigate('NewTournament', { groupId })}
    />
  );
  return (
    <GroupTab groupId={groupId} footer={isAdmin && createButton}>
      {() => (
        <QueryState query={query}>
          {(tournaments) =>
            tournaments.length === 0 ? (
              <EmptyState
                icon="trophy-outline"
                title={t('tournaments.emptyTitle')}
                body={t(isAdmin ? 'tournaments.emptyAdmin' : 'tournaments.emptyMember')}
              />
            ) : (
              <Section title={t('tournaments.title')}>
                {tournaments.map((tournament) => (
                  <Touchable
                    key={tournament.id}
                    onPress={() =>
                      navigation.navigate('Tournament', { tournamentId: tournament.id })
                    }
                  >
                    <TournamentCard tournament={tournament} />
                  </Touchable>
                ))}
                <ShowMore query={query} />
              </Section>
            )
          }
        </QueryState>
      )}
    </GroupTab>
  );
}
