export * from './invite-code';
export * from './names';
export * from './release-spot';
export * from './time-zone';
