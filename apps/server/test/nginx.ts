import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, readFileSync, writeFileSync } from 'node:fs';
import { Agent } from 'node:https';
import { join } from 'node:path';
import { setTimeout as wait } from 'node:timers/promises';
import { findProgram, freePort, scratchFolder } from '@caravan/testkit';
import request from 'supertest';

/** A real nginx on loopback with the shipped configuration, changed only in addresses and paths. */
export async function startNginx([first, second]) {
  const folder = scratchFolder();
  chmodSync(folder.path, 0o755);
  const file = (name) => join(folder.path, name);
  const certificate =
    'req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1 -keyout privkey.pem -out fullchain.pem';
  execFileSync('openssl', certificate.split(' '), { cwd: folder.path, stdio: 'pipe' });

  const port = await freePort();
  const site = readFileSync(join(__dirname, '../../../infrastructure/nginx.conf'), 'utf8')
    .replaceAll('/etc/letsencrypt/live/caravan.example.com', folder.path)
    .replace('127.0.0.1:3001', new URL(first.url).host)
    .replace('127.0.0.1:3002', new URL(second.url).host)
    .replace('listen 80', `listen 127.0.0.1:${await freePort()}`)
    .replace('listen 443', `listen 127.0.0.1:${port}`);
  const tempPaths = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
    (name) => `${name}_temp_path ${file(name)};`,
  );
  writeFileSync(
    file('nginx.conf'),
    `daemon off; pid ${file('pid')}; events {} http { access_log off; ${tempPaths.join(' ')}\n${site} }`,
  );
  const nginx = spawn(
    findProgram(['nginx'], ['/usr/sbin']),
    ['-e', 'stderr', '-c', file('nginx.conf')],
    { stdio: 'inherit' },
  );

  const proxy = request(`https://127.0.0.1:${port}`);
  /** A request over TLS from one of the loopback range's addresses. */
  const send = (method, path, localAddress = '127.0.0.1') =>
    proxy[method](path).agent(new Agent({ localAddress, ca: readFileSync(file('fullchain.pem')) }));

  while (!(await send('get', '/health').catch(() => false))) {
    if (nginx.exitCode !== null) throw new Error('nginx did not start');
    await wait(100);
  }
  return {
    send,
    async close() {
      nginx.kill();
      await once(nginx, 'exit');
      folder.remove();
    },
  };
}
