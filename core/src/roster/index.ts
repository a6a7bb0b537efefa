export * from './changes';
export * from './guests';
export * from './queries';
