export * from './draw';
export * from './progress';
export * from './sheet-games';
export * from './squads';
