export * from './moderation';
export * from './pitch';
export * from './pitch-page';
export * from './query';
export * from './review';
export * from './search';
export * from './stay';
export * from './trip';
