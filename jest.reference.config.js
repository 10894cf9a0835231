// Checks against outside data, which is not part of the repository.
const { existsSync } = require('node:fs');
const { resolve } = require('node:path');

process.env.REFERENCE_DIR ??= resolve(__dirname, '../shared/reference');
if (!existsSync(process.env.REFERENCE_DIR)) {
  throw new Error(`No reference data in ${process.env.REFERENCE_DIR}. Set REFERENCE_DIR.`);
}

module.exports = {
  ...require('./jest.config'),
  testMatch: ['**/*.reference.test.ts'],
  testPathIgnorePatterns: ['/node_modules/'],
  testTimeout: 300_000,
};
