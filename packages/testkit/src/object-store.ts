import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as wait } from 'node:timers/promises';
import { findProgram, freePort, scratchFolder } from './scratch';

export interface ObjectStore {
  /** The server's settings for this store. */
  env: Record<string, string>;
  /** Stops at once, as in a crash, and keeps the data. */
  crash(): Promise<void>;
  start(): Promise<void>;
  close(): Promise<void>;
}

const bucket = 'photos';
const credentials = { accessKey: 'test-key', secretKey: 'test-secret' };

/** SeaweedFS as a real S3-compatible store on loopback, with one bucket, in a scratch folder. */
export async function startObjectStore(): Promise<ObjectStore> {
  const program = findProgram(['weed']);
  const folder = scratchFolder();
  const identities = [{ name: 'test', credentials: [credentials], actions: ['Admin'] }];
  writeFileSync(join(folder.path, 's3.json'), JSON.stringify({ identities }));

  const options: Record<string, string | number> = {
    dir: '.',
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'master.telemetry': 'false',
    'master.volumeSizeLimitMB': 16,
    'volume.max': 32,
    'volume.minFreeSpace': 0,
    s3: 'true',
    's3.config': 's3.json',
    's3.port.iceberg': 0,
  };
  const sockets: string[] = [];
  for (const part of ['master', 'volume', 'filer', 's3']) {
    const [port, grpcPort] = [await freePort(), await freePort()];
    options[`${part}.port`] = port;
    options[`${part}.port.grpc`] = grpcPort;
    // weed leaves these behind, whatever its folder.
    sockets.push(`${part}-${port}`, `${part}-grpc-${grpcPort}`);
  }
  const flags = Object.entries(options).map(([name, value]) => `-${name}=${value}`);
  const addressOf = (part: string) => `http://127.0.0.1:${String(options[`${part}.port`])}`;
  let child: ChildProcess | undefined;

  // Writing a file makes the bucket, and succeeds only once every part is up.
  const isReady = async () => {
    const probe = `${addressOf('filer')}/buckets/${bucket}/ready`;
    const [written] = await Promise.all([
      fetch(probe, { method: 'PUT', body: 'ready' }),
      fetch(addressOf('s3')),
    ]);
    return written.ok;
  };
  const start = async () => {
    child = spawn(program, ['server', ...flags], { cwd: folder.path, stdio: 'ignore' });
    while (!(await isReady().catch(() => false))) {
      if (child.exitCode !== null) throw new Error(`weed ended with status ${child.exitCode}`);
      await wait(200);
    }
  };
  const crash = async () => {
    if (child?.kill('SIGKILL')) await once(child, 'exit');
  };

  await start();
  return {
    env: {
      S3_ENDPOINT: addressOf('s3'),
      S3_BUCKET: bucket,
      S3_ACCESS_KEY_ID: credentials.accessKey,
      S3_SECRET_ACCESS_KEY: credentials.secretKey,
    },
    start,
    crash,
    async close() {
      await crash();
      folder.remove();
      for (const socket of sockets) rmSync(`/tmp/seaweedfs-${socket}.sock`, { force: true });
    },
  };
}
