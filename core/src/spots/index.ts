export * from './answer';
export * from './moves';
export * from './settle';
export * from './standing';
