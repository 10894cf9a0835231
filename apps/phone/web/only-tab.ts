import { i18n } from '../src/i18n';

const lockName = 'caravan-load-tab';
/** Longer than a reload takes to let go of the lock. */
const explainAfterMs = 700;

/** A connection that nothing refers to would be closed. */
const held: IDBDatabase[] = [];

/**
 * The lock is an empty database, because Web Locks need HTTPS or loopback. Deleting it waits until
 * the tab that has it open is gone, and whichever tab then creates it anew has the lock.
 */
function takeLock(onTaken: () => void): void {
  indexedDB.deleteDatabase(lockName);
  const opening = indexedDB.open(lockName);
  let isCreator = false;
  opening.onupgradeneeded = () => (isCreator = true);
  opening.onsuccess = () => {
    if (isCreator) {
      held.push(opening.result);
      onTaken();
    } else {
      opening.result.close();
      takeLock(onTaken);
    }
  };
  // Then the app's own store cannot be written either, and the app says so.
  opening.onerror = onTaken;
}

/** Two tabs would overwrite each other's unsent edits, so a second one waits for the first to close. */
export function runInOneTab(root: HTMLElement, run: () => void): void {
  const explaining = setTimeout(
    () => (root.textContent = i18n.t('common.openElsewhere')),
    explainAfterMs,
  );
  takeLock(() => {
    clearTimeout(explaining);
    root.textContent = '';
    run();
  });
}
