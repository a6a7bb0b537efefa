import type { Page, Tournament } from '@fullside/core/wire';
import { scheduleMatchday, seedSampleGroup, sendRsvps } from '@fullside/dev/server';
import { addHours } from 'date-fns';
import { recordEvent, startFixture, startMatchday } from './play';
import type { TestServer } from './test-server';

type Ids = Record<'group' | 'open' | 'live' | 'finished' | 'tournament' | 'player', string>;

/** Every signed-in screen, with a text that it shows to an admin only once its data has loaded. */
const listScreens = (ids: Ids) => [
  { name: 'group-list', path: '/', text: 'Tuesday Night Football' },
  { name: 'new-group', path: '/new-group', text: 'Lisbon' },
  { name: 'join', path: '/join', text: 'Invite code' },
  { name: 'group', path: `/group/${ids.group}`, text: 'No slide tackles' },
  { name: 'tournaments', path: `/group/${ids.group}/tournaments`, text: 'December Cup' },
  { name: 'rankings', path: `/group/${ids.group}/rankings`, text: 'Femi Adeyemi' },
  { name: 'finances', path: `/group/${ids.group}/finances`, text: 'Carla Nunes' },
  { name: 'history', path: `/group/${ids.group}/history`, text: 'Campo da Luz' },
  { name: 'settings', path: `/group/${ids.group}/settings`, text: 'Lisbon' },
  { name: 'members', path: `/group/${ids.group}/members`, text: 'Bruno Matos' },
  { name: 'add-players', path: `/group/${ids.group}/add-players`, text: 'Names' },
  { name: 'new-matchday', path: `/group/${ids.group}/new-matchday`, text: 'Repeat weekly' },
  { name: 'new-tournament', path: `/group/${ids.group}/new-tournament`, text: 'Knockout' },
  { name: 'player', path: `/group/${ids.group}/player/${ids.player}`, text: 'Assists' },
  { name: 'matchday', path: `/matchday/${ids.open}`, text: 'Nuno Brito' },
  { name: 'edit-matchday', path: `/matchday/${ids.open}/edit`, text: 'Repeat weekly' },
  { name: 'teams', path: `/matchday/${ids.open}/teams`, text: 'Femi Adeyemi' },
  { name: 'live', path: `/matchday/${ids.live}/live`, text: 'Femi' },
  { name: 'games', path: `/matchday/${ids.finished}/games`, text: 'Orange' },
  { name: 'result', path: `/matchday/${ids.finished}/result`, text: 'Top scorers' },
  { name: 'share', path: `/matchday/${ids.finished}/share`, text: 'Story' },
  { name: 'tournament', path: `/tournament/${ids.tournament}`, text: 'Alfama' },
  { name: 'inbox', path: '/inbox', text: 'Tuesday Night Football' },
  { name: 'account', path: '/account', text: 'ana@example.com' },
  { name: 'not-sent', path: '/not-sent', text: 'Not sent' },
];

/** Seeds the sample group, and adds a live matchday so that every screen has data. */
export async function seedAllStates(server: TestServer) {
  const group = await seedSampleGroup(server);
  const { admin, players } = group;
  const live = await scheduleMatchday(group, addHours(server.clock.now(), 1));
  await sendRsvps(server, group, live.id, players.slice(0, live.spotLimit));
  const { fixtures } = await startMatchday(admin, live.id);
  await startFixture(admin, fixtures[0].id);
  await recordEvent(admin, fixtures[0].id, { player: players[5] });
  const tournaments = await admin.get<Page<Tournament>>(`/groups/${group.id}/tournaments`);

  const ids = {
    group: group.id,
    open: group.openMatchdayId,
    live: live.id,
    finished: group.finishedMatchdays.at(-1).id,
    tournament: tournaments.items[0].id,
    player: players[5].membershipId,
  };
  return { admin, member: players[1].client, ids, screens: listScreens(ids) };
}
