export * from './bounds';
export * from './distance';
export * from './format-coordinates';
export * from './projection';
export * from './read-coordinates';
