// The server's HTTP tests on a real PostgreSQL, and the races that only show there.
module.exports = {
  ...require('./jest.config'),
  roots: ['<rootDir>/apps/server/test'],
  testPathIgnorePatterns: ['/node_modules/', '\\.reference\\.test\\.ts$'],
  globalSetup: '<rootDir>/apps/server/test/postgres-setup.ts',
  globalTeardown: '<rootDir>/apps/server/test/postgres-teardown.ts',
};
