export type { Side } from './conflicts';
export * from './merge-fields';
export { memberKeyOf } from './merge-members';
export * from './values';
export * from './stamps';
