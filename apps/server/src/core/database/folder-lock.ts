import { closeSync, mkdirSync, openSync } from 'node:fs';
import { join } from 'node:path';
import { tryLock } from 'fs-native-extensions';
import { OperatorError } from '../errors/operator-error';

function openLockFile(folder: string): number {
  try {
    mkdirSync(folder, { recursive: true, mode: 0o700 });
    return openSync(join(folder, 'lock'), 'a');
  } catch (error) {
    throw new OperatorError(`DATA_DIR must be a writable folder: ${(error as Error).message}`);
  }
}

/**
 * Two processes on one embedded database silently lose data. The operating system holds this lock,
 * so it cannot go stale: it ends with the process. Returns the function that releases it.
 */
export function lockFolder(folder: string): () => void {
  const lockFile = openLockFile(folder);
  if (!tryLock(lockFile)) {
    closeSync(lockFile);
    throw new OperatorError(
      `Another process is using ${folder}. Stop it first, or set another DATA_DIR.`,
    );
  }
  return () => closeSync(lockFile);
}
