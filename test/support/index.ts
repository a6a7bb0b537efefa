export { call, clientFor, photoForm } from '@fullside/dev/server';
export * from './club';
export * from './play';
export * from './server-process';
export * from './socket';
export * from './world';
