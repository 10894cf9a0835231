export * from './days';
export * from './entries';
export * from './gpx';
export * from './hidden-circles';
export * from './public-trip';
export * from './route';
export * from './write-gpx';
