// Installs the committed project into empty folders, packed and from git, and runs it there.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { pathToFileURL } from 'node:url';
import { repositoryRoot } from './shell.mjs';

const scratch = mkdtempSync(join(tmpdir(), 'caravan-package-'));
process.on('exit', () => rmSync(scratch, { recursive: true, force: true }));

// Nothing of this checkout may help: neither its programs nor npm's settings for this script.
const env = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) => !name.startsWith('npm_package') && name !== 'npm_config_local_prefix',
  ),
);
env.PATH = env.PATH?.split(':')
  .filter((folder) => !folder.startsWith(repositoryRoot))
  .join(':');

/** @type {(cwd: string, program: string, ...args: string[]) => string} */
const run = (cwd, program, ...args) =>
  execFileSync(program, args, { cwd, env, encoding: 'utf8', stdio: 'pipe' });

/** @param {string} folder */
async function signInAndOpenPreview(folder) {
  const server = spawn('npx', ['--no', 'caravan-load', 'serve'], {
    cwd: folder,
    env: { ...env, PORT: '0' },
    detached: true,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const lines = createInterface(server.stdout)[Symbol.asyncIterator]();
  /** @type {(pattern: RegExp) => Promise<string>} */
  const printed = async (pattern) => {
    const { value, done } = await lines.next();
    assert.ok(!done, `the server ended before printing ${pattern}`);
    return pattern.exec(value)?.[0] ?? printed(pattern);
  };

  try {
    const url = await printed(/http:\/\/[\d.:]+/);
    /** @type {(path: string, body: object) => Promise<Response>} */
    const post = (path, body) =>
      fetch(url + path, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(body),
      });
    const email = 'owner@example.com';
    await post('/auth/code', { email });
    assert.equal((await post('/auth/verify', { email, code: await printed(/\d{6}/) })).status, 200);

    const script = /src="([^"]+)"/.exec(await (await fetch(url)).text())?.[1];
    for (const path of [script, '/docs', '/docs/swagger-ui-bundle.js', '/docs-json']) {
      assert.equal((await fetch(`${url}${path}`)).status, 200, path);
    }
  } finally {
    // The whole group, because npx stands between this script and the server.
    if (server.exitCode === null) process.kill(-Number(server.pid));
    await once(server.stdout.resume(), 'close');
  }
}

const clone = join(scratch, 'clone');
run(scratch, 'git', 'clone', repositoryRoot, clone);
// What an operator's checkout may hold besides the commit.
const strays = [
  '.env',
  'infrastructure/.env',
  'infrastructure/.env.old',
  'infrastructure/key.pem',
  'docs/notes.txt',
];
for (const stray of strays) writeFileSync(join(clone, stray), 'PASSWORD=secret');
const tarball = join(clone, run(clone, 'npm', 'pack', '--silent').trim());

/** @param {string} text */
const linesOf = (text) => text.trim().split('\n');
const isBuilt = /^apps\/(phone\/dist\/|server\/release\/bin\/caravan-load\.js$)/;
const shipped = [
  'package.json',
  'README.md',
  'CHANGELOG.md',
  'docs',
  'infrastructure',
  'apps/server/migrations',
];
assert.deepEqual(
  linesOf(run(clone, 'tar', '-tzf', tarball))
    .map((path) => path.replace('package/', ''))
    .filter((path) => !isBuilt.test(path))
    .sort(),
  linesOf(run(clone, 'git', 'ls-files', ...shipped)).sort(),
);
console.log('the package holds the build and committed files, and nothing else');

for (const [name, source] of Object.entries({
  packed: tarball,
  git: `git+${pathToFileURL(clone)}`,
})) {
  const folder = join(scratch, name);
  mkdirSync(folder);
  writeFileSync(join(folder, 'package.json'), '{}');
  run(folder, 'npm', 'install', '--no-audit', '--no-fund', source);
  await signInAndOpenPreview(folder);
  console.log(`${name}: installs, signs in and serves the preview`);
}
