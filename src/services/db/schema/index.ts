export * from './caches';
export * from './focus';
export * from './logging';
export * from './ramadan';
export * from './settings';
