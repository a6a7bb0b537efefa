import type { Fixture, Matchday } from '@fullside/core/wire';

export type FixtureProps = { matchday: Matchday; fixture: Fixture };
