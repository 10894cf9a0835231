export * from './clusters';
export * from './currency';
export * from './fit';
export * from './price';
export * from './rating';
export * from './season';
export * from './stays';
export * from './search';
