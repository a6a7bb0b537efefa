export * from './draw';
export * from './links';
export * from './progress';
export * from './sheet-games';
export * from './squads';
