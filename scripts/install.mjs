// Installs the workspace with the pinned pnpm, unless this lockfile is installed already.
import { existsSync, readFileSync, copyFileSync } from 'node:fs';
import { join } from 'node:path';
import { repositoryRoot, runOrExit } from './shell.mjs';

const lockfile = join(repositoryRoot, 'pnpm-lock.yaml');
const installed = join(repositoryRoot, 'node_modules', '.installed-lock.yaml');

if (!existsSync(installed) || !readFileSync(installed).equals(readFileSync(lockfile))) {
  const { packageManager } = JSON.parse(readFileSync(join(repositoryRoot, 'package.json'), 'utf8'));
  runOrExit(`npx --yes ${packageManager} install --frozen-lockfile`, { CI: 'true' });
  copyFileSync(lockfile, installed);
}
