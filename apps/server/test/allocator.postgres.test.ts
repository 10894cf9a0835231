import { existsSync, readFileSync } from 'node:fs';
import { setTimeout as wait } from 'node:timers/promises';
import { startServerProcess } from '@caravan/testkit';

const childrenOf = (pid) =>
  readFileSync(`/proc/${pid}/task/${pid}/children`, 'utf8').split(' ').filter(Boolean);
const environmentOf = (pid) => readFileSync(`/proc/${pid}/environ`, 'utf8').split('\0');
const answers = (server) =>
  fetch(`${server.url}/health`).then(
    () => true,
    () => false,
  );

let server;
afterEach(() => server.close());

// Only Linux has glibc, and /proc to look at.
const onLinux = process.platform === 'linux' ? test : test.skip;

onLinux(
  'by default the server runs with the allocator set, and ends with its command',
  async () => {
    server = await startServerProcess();
    const [child] = childrenOf(server.pid());
    expect(environmentOf(child)).toContain('MALLOC_MMAP_THRESHOLD_=131072');
    await server.stop();
    expect(existsSync(`/proc/${child}`)).toBe(false);

    await server.start();
    await server.stop('SIGKILL');
    while (await answers(server)) await wait(20);
    await server.start();
    expect(await answers(server)).toBe(true);
  },
);

onLinux("an operator's own setting is kept, in a single process", async () => {
  server = await startServerProcess({ MALLOC_MMAP_THRESHOLD_: '262144' });
  expect(childrenOf(server.pid())).toEqual([]);
});
