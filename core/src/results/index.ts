export * from './attendees';
export * from './voting';
