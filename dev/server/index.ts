export { sendRequest, createClient, createPhotoForm, signUp, type Client } from './client';
export { dropDatabase, ensureDatabase } from './database';
export { startLocalServer } from './local-server';
export { createMovableClock } from './stand-ins/clock';
export { startInbox } from './stand-ins/inbox';
