import { i18n } from '../src/i18n';

const lockName = 'caravan-load';

/** Two tabs would overwrite each other's unsent edits, so a second one waits for the first to close. */
export function runInOneTab(root: HTMLElement, run: () => void): void {
  // Browsers offer locks only over HTTPS and on loopback.
  if (!isSecureContext) return run();
  const runUntilClosed = () => {
    root.textContent = '';
    run();
    return new Promise<never>(() => undefined);
  };
  void navigator.locks.request(lockName, { ifAvailable: true }, (lock) => {
    if (lock) return runUntilClosed();
    root.textContent = i18n.t('common.openElsewhere');
    return navigator.locks.request(lockName, runUntilClosed);
  });
}
