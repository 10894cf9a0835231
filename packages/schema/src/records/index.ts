export * from './caravan';
export * from './checklist';
export * from './diary';
export * from './load';
export * from './maintenance';
export * from './registry';
export * from './saved-pitch';
export * from './settings';
