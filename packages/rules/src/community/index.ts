export * from './clusters';
export * from './fit';
export * from './rating';
export * from './search';
