export * from './drafts';
export * from './geometry';
export * from './layouts';
export * from './measurement';
export * from './templates';
export * from './towing';
export * from './zones';
