export * from './merge-fields';
export * from './values';
export * from './stamps';
