import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { AccountScreen } from '../src/account';
import { JoinScreen, NewGroupScreen } from '../src/groups';
import { EditMatchdayScreen, NewMatchdayScreen } from '../src/matchdays';
import { AddPlayersScreen, MembersScreen } from '../src/members';
import { InboxScreen } from '../src/notices';
import { GroupListScreen } from '../src/overview';
import { GamesScreen, LiveScreen } from '../src/play';
import { PlayerScreen } from '../src/rankings';
import { ResultScreen } from '../src/results';
import { MatchdayScreen } from '../src/rsvps';
import { SettingsScreen } from '../src/settings';
import { ShareScreen } from '../src/share';
import { NotSentScreen } from '../src/sync';
import { TeamsScreen } from '../src/teams';
import { NewTournamentScreen, TournamentScreen } from '../src/tournaments';
import { GroupTabs } from './GroupTabs';
import type { StackParams } from './routes';
import { ScreenBoundary } from './ScreenBoundary';

const Stack = createNativeStackNavigator();

type PropsOf<Params> = [Params] extends [undefined] ? object : NonNullable<Params>;

const screens: { [Name in keyof StackParams]: ComponentType<PropsOf<StackParams[Name]>> } = {
  Groups: GroupListScreen,
  NewGroup: NewGroupScreen,
  Join: JoinScreen,
  Group: GroupTabs,
  Settings: SettingsScreen,
  Members: MembersScreen,
  AddPlayers: AddPlayersScreen,
  NewMatchday: NewMatchdayScreen,
  Matchday: MatchdayScreen,
  EditMatchday: EditMatchdayScreen,
  Teams: TeamsScreen,
  Live: LiveScreen,
  Games: GamesScreen,
  Result: ResultScreen,
  Share: ShareScreen,
  NewTournament: NewTournamentScreen,
  Tournament: TournamentScreen,
  Player: PlayerScreen,
  Inbox: InboxScreen,
  Account: AccountScreen,
  NotSent: NotSentScreen,
};

/** Each route only hands its parameters to a screen, as props. */
export function RootStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {Object.entries(screens as unknown as Record<string, ComponentType>).map(([name, Screen]) => (
        <Stack.Screen key={name} name={name}>
          {({ route: { params } }) => (
            // A link can swap the ids under an open screen, whose state belongs to the old ones.
            <ScreenBoundary key={JSON.stringify(params, ['groupId', 'matchdayId', 'code'])}>
              <Screen {...params} />
            </ScreenBoundary>
          )}
        </Stack.Screen>
      ))}
    </Stack.Navigator>
  );
}
