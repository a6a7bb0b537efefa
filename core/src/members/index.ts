export * from './defaults';
export * from './invite-code';
export * from './merge';
export * from './names';
export * from './pasted-names';
export * from './release-spot';
export * from './time-zone';
