export * from './balance';
export * from './build';
export * from './rating';
