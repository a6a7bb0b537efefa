import type {
  AddFixtureBody,
  EventBody,
  FinishFixtureBody,
  LockBody,
  QueuedBody,
  StartFixtureBody,
  StartMatchdayBody,
  Team,
} from '../wire';

export type LockOptions = Omit<LockBody, 'teams'> & { teams?: Team[] };

/** Everything from Lock to Finish. Each is one request: its path's ids, and its body. */
export type PlayAction =
  | { type: 'lock'; body: LockOptions }
  | { type: 'start'; body: StartMatchdayBody }
  | { type: 'addFixture'; body: AddFixtureBody }
  | { type: 'startFixture'; fixtureId: string; body?: StartFixtureBody }
  | { type: 'finishFixture'; fixtureId: string; body?: FinishFixtureBody }
  | { type: 'putEvent'; fixtureId: string; eventId: string; body: EventBody }
  | { type: 'deleteEvent'; fixtureId: string; eventId: string; body?: QueuedBody }
  | { type: 'finish'; body?: QueuedBody };
