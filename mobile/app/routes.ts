import type { NavigatorScreenParams } from '@react-navigation/native';

type GroupParams = { groupId: string };
type MatchdayParams = { matchdayId: string };

export type TabParams = Record<
  'Matchdays' | 'Tournaments' | 'Rankings' | 'Finances' | 'History',
  undefined
>;

export type StackParams = {
  Groups: undefined;
  NewGroup: undefined;
  /** With a `matchdayId`, joining leads on to that matchday. */
  Join: { code?: string; matchdayId?: string } | undefined;
  Group: GroupParams & Partial<NavigatorScreenParams<TabParams>>;
  Settings: GroupParams;
  Members: GroupParams;
  AddPlayers: GroupParams;
  NewMatchday: GroupParams;
  Matchday: MatchdayParams & { invite?: string };
  EditMatchday: MatchdayParams;
  Teams: MatchdayParams;
  Live: MatchdayParams;
  /** Where an admin enters or corrects the games afterwards. */
  Games: MatchdayParams;
  Result: MatchdayParams;
  Share: MatchdayParams;
  NewTournament: GroupParams;
  Tournament: { tournamentId: string };
  Player: GroupParams & { membershipId: string };
  Inbox: undefined;
  Account: undefined;
  NotSent: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
