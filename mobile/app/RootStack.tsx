import type { Route } from '@react-navigation/native';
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

// Functions, so that a screen's module is evaluated only when the screen opens.
const screens: { [Name in keyof StackParams]: () => ComponentType<PropsOf<StackParams[Name]>> } = {
  Groups: () => GroupListScreen,
  NewGroup: () => NewGroupScreen,
  Join: () => JoinScreen,
  Group: () => GroupTabs,
  Settings: () => SettingsScreen,
  Members: () => MembersScreen,
  AddPlayers: () => AddPlayersScreen,
  NewMatchday: () => NewMatchdayScreen,
  Matchday: () => MatchdayScreen,
  EditMatchday: () => EditMatchdayScreen,
  Teams: () => TeamsScreen,
  Live: () => LiveScreen,
  Games: () => GamesScreen,
  Result: () => ResultScreen,
  Share: () => ShareScreen,
  NewTournament: () => NewTournamentScreen,
  Tournament: () => TournamentScreen,
  Player: () => PlayerScreen,
  Inbox: () => InboxScreen,
  Account: () => AccountScreen,
  NotSent: () => NotSentScreen,
};

/** Passes a route's `params` to its screen as props. */
function renderRoute({ route }: { route: Route<string> }) {
  const Screen = screens[route.name as keyof StackParams]() as ComponentType;
  // A link can change the ids of an open screen, whose state belongs to the old ones.
  const stateKey = JSON.stringify(route.params, ['groupId', 'matchdayId', 'code']);
  return (
    <ScreenBoundary key={stateKey}>
      <Screen {...route.params} />
    </ScreenBoundary>
  );
}

export function RootStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {Object.keys(screens).map((name) => (
        <Stack.Screen key={name} name={name}>
          {renderRoute}
        </Stack.Screen>
      ))}
    </Stack.Navigator>
  );
}
