export * from './categories';
export * from './dues';
export * from './format';
export * from './months';
export * from './parse';
export * from './units';
