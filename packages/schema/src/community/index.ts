export * from './moderation';
export * from './pitch';
export * from './query';
export * from './review';
export * from './search';
export * from './trip';
