import type { LinkingOptions, NavigatorScreenParams } from '@react-navigation/native';
import { createURL, getLinkingURL } from 'expo-linking';
import { buildPublicUrl } from '../src/services';
import type { StackParams, TabParams } from './routes';

type LinkParams = Omit<StackParams, 'Group'> & { Group: NavigatorScreenParams<TabParams> };

/** Screens' URLs are singular and the API's plural, so that one origin serves both. */
export const createLinking = (): LinkingOptions<LinkParams> => ({
  prefixes: [createURL('/'), buildPublicUrl('/')],
  // The latest link and not the first, so that one opened during sign-in is followed after it.
  getInitialURL: getLinkingURL,
  config: {
    initialRouteName: 'Groups',
    screens: {
      Groups: '',
      NewGroup: 'new-group',
      Join: 'join/:code?',
      Group: {
        path: 'group/:groupId',
        screens: {
          Matchdays: '',
          Tournaments: 'tournaments',
          Rankings: 'rankings',
          Finances: 'finances',
          History: 'history',
        },
      },
      Settings: 'group/:groupId/settings',
      Members: 'group/:groupId/members',
      AddPlayers: 'group/:groupId/add-players',
      NewMatchday: 'group/:groupId/new-matchday',
      NewTournament: 'group/:groupId/new-tournament',
      Player: 'group/:groupId/player/:membershipId',
      Matchday: 'matchday/:matchdayId',
      EditMatchday: 'matchday/:matchdayId/edit',
      Teams: 'matchday/:matchdayId/teams',
      Live: 'matchday/:matchdayId/live',
      Games: 'matchday/:matchdayId/games',
      Result: 'matchday/:matchdayId/result',
      Share: 'matchday/:matchdayId/share',
      Tournament: 'tournament/:tournamentId',
      Inbox: 'inbox',
      Account: 'account',
      NotSent: 'not-sent',
    },
  },
});
