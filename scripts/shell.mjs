import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const repositoryRoot = fileURLToPath(new URL('..', import.meta.url));

/**
 * Runs a command line at the repository's root, and exits with its status if it fails.
 * @param {string} commandLine
 * @param {Record<string, string>} [env]
 */
export function runOrExit(commandLine, env = {}) {
  const { status } = spawnSync(commandLine, {
    cwd: repositoryRoot,
    env: { ...process.env, ...env },
    shell: true,
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(status ?? 1);
}
