import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { startMailbox, type Mailbox } from './mailbox';
import { freePort, scratchFolder } from './scratch';

export const cliPath = join(__dirname, '../../../apps/server/dist/cli.js');

export interface SignedIn {
  token: string;
  user: { id: string; email: string; displayName: string };
}

export interface ServerProcess {
  url: string;
  /** The server's whole environment, for running other commands on its data. */
  env: NodeJS.ProcessEnv;
  mailbox: Mailbox;
  pid(): number | undefined;
  signIn(email: string): Promise<SignedIn>;
  /** Keeps the data, so that `start` carries on at the same address. */
  stop(signal?: NodeJS.Signals): Promise<void>;
  start(): Promise<void>;
  close(): Promise<void>;
}

/** The built server as its own process, with a mailbox and a scratch data folder. */
export async function startServerProcess(
  settings: Record<string, string> = {},
  args: string[] = [],
  cli = cliPath,
): Promise<ServerProcess> {
  const folder = scratchFolder();
  const mailbox = await startMailbox();
  const env = {
    PATH: process.env.PATH,
    PORT: String(await freePort()),
    DATA_DIR: join(folder.path, 'data'),
    SMTP_URL: mailbox.url,
    ...settings,
  };
  const url = `http://127.0.0.1:${env.PORT}`;
  let child: ReturnType<typeof spawn> | undefined;

  const start = () =>
    new Promise<void>((resolve, reject) => {
      const started = spawn(process.execPath, [cli, 'serve', ...args], {
        env,
        stdio: ['ignore', 'pipe', 'inherit'],
      });
      child = started.once('exit', (status) => {
        child = undefined;
        reject(new Error(`The server ended with status ${String(status)}`));
      });
      createInterface(started.stdout).on('line', (line) => {
        if (line.includes(url)) resolve();
        if (line.startsWith('{"level":50')) console.error(line);
      });
    });
  const stop = async (signal: NodeJS.Signals = 'SIGTERM') => {
    if (child?.kill(signal)) await once(child, 'exit');
  };
  const post = async (path: string, body: object): Promise<unknown> => {
    const reply = await fetch(url + path, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
    if (!reply.ok) throw new Error(`${path}: ${await reply.text()}`);
    return reply.json();
  };

  await start();
  return {
    url,
    env,
    mailbox,
    start,
    stop,
    pid: () => child?.pid,
    async signIn(email) {
      await post('/auth/code', { email });
      return (await post('/auth/verify', { email, code: mailbox.codeFor(email) })) as SignedIn;
    },
    async close() {
      await stop();
      await mailbox.close();
      folder.remove();
    },
  };
}
