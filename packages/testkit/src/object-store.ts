import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { setTimeout as wait } from 'node:timers/promises';
import { S3 } from '@aws-sdk/client-s3';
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
const credentials = { accessKeyId: 'test-key', secretAccessKey: 'test-secret' };

/** SeaweedFS as a real S3-compatible store on loopback, with one bucket, in a scratch folder. */
export async function startObjectStore(): Promise<ObjectStore> {
  const program = findProgram(['weed']);
  const folder = scratchFolder();

  const options: Record<string, string | number> = {
    dir: '.',
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'master.telemetry': 'false',
    'master.volumeSizeLimitMB': 16,
    'volume.max': 32,
    'volume.minFreeSpace': 0,
    s3: 'true',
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

  const client = new S3({
    endpoint: addressOf('s3'),
    region: 'test',
    credentials,
    forcePathStyle: true,
    maxAttempts: 1,
  });
  const write = () =>
    client.putObject(
      { Bucket: bucket, Key: 'ready', Body: 'ready' },
      { abortSignal: AbortSignal.timeout(3000) },
    );
  // The first write makes the bucket. The second waits until its volumes have been added.
  const isReady = () => write().then(write);
  // The same way to set the keys as in infrastructure/compose.yml.
  const env = {
    AWS_ACCESS_KEY_ID: credentials.accessKeyId,
    AWS_SECRET_ACCESS_KEY: credentials.secretAccessKey,
  };
  const start = async () => {
    child = spawn(program, ['server', ...flags], { cwd: folder.path, env, stdio: 'ignore' });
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
      S3_ACCESS_KEY_ID: credentials.accessKeyId,
      S3_SECRET_ACCESS_KEY: credentials.secretAccessKey,
    },
    start,
    crash,
    async close() {
      client.destroy();
      await crash();
      folder.remove();
      for (const socket of sockets) rmSync(`/tmp/seaweedfs-${socket}.sock`, { force: true });
    },
  };
}
