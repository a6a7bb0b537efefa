export * from './points';
export * from './ranks';
export * from './standings';
