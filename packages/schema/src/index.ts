export * from './account';
export * from './community';
export * from './fields';
export * from './language';
export * from './media';
export * from './problems';
export * from './records';
export * from './sync';
