import { fork } from 'node:child_process';

/**
 * Unless this is set, glibc keeps the large blocks that photos and sign-in codes are worked on in,
 * which about doubles the server. It reads the setting only when a process starts.
 */
const setting = 'MALLOC_MMAP_THRESHOLD_';
const glibcDefault = '131072';
const relaunchMark = 'CARAVAN_RELAUNCHED';

const stopSignals = ['SIGINT', 'SIGTERM'] as const;

/** A parent with a channel to this process, such as PM2, must keep talking to the server itself. */
const needsSetting = () =>
  process.platform === 'linux' && process.env[setting] === undefined && !process.connected;

function relaunch(): void {
  const [, script = '', ...args] = process.argv;
  const env = { ...process.env, [setting]: glibcDefault, [relaunchMark]: '1' };
  const server = fork(script, args, { env });
  for (const signal of stopSignals) process.on(signal, () => server.kill(signal));
  server.on('exit', (status, signal) => {
    for (const stopSignal of stopSignals) process.removeAllListeners(stopSignal);
    if (signal) process.kill(process.pid, signal);
    else process.exit(status);
  });
}

/** Runs the server here if the allocator is set up, and otherwise in a child that ends with this. */
export async function withFixedAllocator(serve: () => Promise<void>): Promise<void> {
  if (needsSetting()) return relaunch();
  if (process.env[relaunchMark]) {
    const die = () => process.kill(process.pid, 'SIGKILL');
    if (!process.connected) die();
    process.on('disconnect', die).channel?.unref();
  }
  await serve();
}
