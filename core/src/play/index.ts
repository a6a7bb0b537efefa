export * from './actions';
export * from './clock';
export * from './matchups';
export * from './reducer';
export * from './selectors';
export { assertTeamsEditable } from './lock';
export { createFixture, createLineup } from './fixtures';
