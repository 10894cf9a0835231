// Tests that run in plain Node: the shared packages and the server. The phone has its own config.
module.exports = {
  roots: ['<rootDir>/packages', '<rootDir>/apps/server'],
  testMatch: ['**/*.test.ts'],
  testPathIgnorePatterns: ['/node_modules/', '\\.(reference|postgres)\\.test\\.ts$'],
  moduleNameMapper: {
    // The sync simulation runs the phone's own code.
    '^@/(.*)$': '<rootDir>/apps/phone/src/$1',
    '^@caravan/(rules|schema)(/.+)?$': '<rootDir>/packages/$1/src$2',
  },
  setupFiles: ['<rootDir>/jest.seed.js', '<rootDir>/apps/server/test/esm-dependencies.js'],
  testTimeout: 60_000,
  transform: {
    '\\.ts$': [
      '@swc/jest',
      {
        jsc: {
          target: 'es2022',
          parser: { syntax: 'typescript', decorators: true },
          transform: { legacyDecorator: true, decoratorMetadata: true },
        },
        module: { type: 'commonjs' },
      },
    ],
  },
};
