export * from './defaults';
export * from './edit';
export * from './kickoff';
export * from './series';
