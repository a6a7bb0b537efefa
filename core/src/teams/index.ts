export * from './balance';
export * from './build';
export * from './random';
export * from './rating';
