export { createClient, createPhotoForm, sendRequest } from '@fullside/dev/server';
export * from './finances';
export * from './play';
export * from './server-process';
export * from './socket';
export * from './test-group';
export * from './test-series';
export * from './test-server';
export * from './tournaments';
