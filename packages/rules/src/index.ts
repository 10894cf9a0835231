export * from './community';
export * from './geo';
export * from './sync/who-wins';
export * from './text/fold';
export * from './units/quantities';
export * from './units/read-number';
