// npm runs this before `npm pack` and when installing from git. It builds everything and bundles
// the server, so that the package needs only the dependencies that cannot be bundled.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { repositoryRoot, runOrExit } from './shell.mjs';

// pnpm runs it too, after installing the workspace, where no package is wanted.
if (process.env.npm_config_user_agent?.startsWith('pnpm')) process.exit(0);

// The output goes to stderr, because `npm pack` prints the file's name on stdout.
runOrExit('npm run --silent build 1>&2', { npm_config_global: 'false' });

/** @type {(folder: string) => Record<string, string>} */
const dependenciesOf = (folder) =>
  JSON.parse(readFileSync(join(repositoryRoot, folder, 'package.json'), 'utf8')).dependencies;

// These carry native code, WebAssembly or static files.
const unbundled = dependenciesOf('.');
for (const [name, version] of Object.entries(dependenciesOf('apps/server'))) {
  assert.equal(
    unbundled[name] ?? version,
    version,
    `${name} differs between the package and the server`,
  );
}
// Loaded on demand by features of Nest and pg that the server does not use.
const unused = [
  '@nestjs/microservices',
  '@nestjs/websockets',
  '@nestjs/platform-express',
  '@fastify/view',
  'class-transformer',
  'class-validator',
  'pg-native',
];

const { build } = await import('esbuild');
await build({
  absWorkingDir: repositoryRoot,
  entryPoints: ['apps/server/dist/cli.js'],
  outfile: 'apps/server/release/bin/caravan-load.js',
  bundle: true,
  keepNames: true,
  platform: 'node',
  target: 'node20.19',
  external: [...Object.keys(unbundled), ...unused],
  logLevel: 'error',
});
