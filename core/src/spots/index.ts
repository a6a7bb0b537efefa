export * from './answer';
export * from './check-in';
export * from './moves';
export * from './reminders';
export * from './settle';
export * from './standing';
