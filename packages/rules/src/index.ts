export * from './geo';
export * from './text/fold';
export * from './units/quantities';
export * from './units/read-number';
