import type { AccountTables } from './accounts';
import type { FinanceTables } from './finances';
import type { GameTables } from './games';
import type { GroupTables } from './groups';
import type { MatchdayTables } from './matchdays';
import type { NoticeTables } from './notices';
import type { TournamentTables } from './tournaments';

export type Tables = AccountTables &
  FinanceTables &
  GameTables &
  GroupTables &
  MatchdayTables &
  NoticeTables &
  TournamentTables;
