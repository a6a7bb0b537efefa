import type { Tournament } from '@fullside/core/wire';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState, Screen, UnderlineTabs, type Option } from '../../components/ui';
import { GroupListener } from '../../sync';
import { useTournament } from '../hooks';
import { Bracket } from './Bracket';
import { ActiveFixtures, FixtureList } from './FixtureList';
import { LeagueTable } from './LeagueTable';
import { LinkedMatchdays } from './LinkedMatchdays';
import { SquadList } from './SquadList';
import { TopScorers } from './TopScorers';
import { TournamentCard } from './TournamentCard';
import { TournamentMenu } from './TournamentMenu';

type TabName = 'overview' | 'fixtures' | 'teams';

function TournamentDetails({ tournament }: { tournament: Tournament }) {
  const { t } = useTranslation();
  const [tab, setTab] = useState<TabName>('overview');
  const tabs: Option<TabName>[] = [
    { value: 'overview', label: t(`tournaments.tabs.${tournament.format}`) },
    { value: 'fixtures', label: t('tournaments.tabs.fixtures') },
    { value: 'teams', label: t('tournaments.tabs.teams') },
  ];
  return (
    <>
      <GroupListener groupId={tournament.groupId} />
      <TournamentCard tournament={tournament} />
      <UnderlineTabs label={tournament.name} options={tabs} value={tab} onChange={setTab} />
      {tab === 'overview' && (
        <>
          <ActiveFixtures tournament={tournament} />
          {tournament.format === 'league' ? (
            <LeagueTable tournament={tournament} />
          ) : (
            <Bracket tournament={tournament} />
          )}
          <LinkedMatchdays tournament={tournament} />
          <TopScorers tournament={tournament} />
        </>
      )}
      {tab === 'fixtures' && <FixtureList tournament={tournament} />}
      {tab === 'teams' && <SquadList tournament={tournament} />}
    </>
  );
}

export function TournamentScreen({ tournamentId }: { tournamentId: string }) {
  const { t } = useTranslation();
  const query = useTournament(tournamentId);
  const { data } = query;
  const hasMenu = data?.viewer.role === 'admin' && data.state !== 'finished';
  return (
    <Screen
      title={t('tournaments.tournament')}
      actions={hasMenu && <TournamentMenu tournament={data} />}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {(tournament) => <TournamentDetails tournament={tournament} />}
      </QueryState>
    </Screen>
  );
}
