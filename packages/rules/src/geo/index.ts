export * from './bounds';
export * from './crowding';
export * from './distance';
export * from './format-coordinates';
export * from './projection';
export * from './read-coordinates';
