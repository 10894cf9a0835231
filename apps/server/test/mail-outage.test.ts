import { once } from 'node:events';
import { createServer } from 'node:net';
import { startMailbox } from '@caravan/testkit';
import { rateCounters } from '../src/core/limits/rate-counters.table';
import { LOGGER } from '../src/core/logging/logger';
import { Mailer } from '../src/core/mail/mailer.service';
import { newEmail, useTestServer } from './harness';

const server = useTestServer();

test('a mail server that cannot encrypt is given the password only on loopback', async () => {
  const mailerAt = (host) => {
    const SMTP_URL = server.mailbox.url.replace('127.0.0.1', `user:password@${host}`);
    return new Mailer({ ...server.config, SMTP_URL }, server.app.get(LOGGER));
  };
  const letter = { to: newEmail(), subject: 'Code', text: '123456' };
  // This reaches the same mailbox, under a name that is not loopback's.
  await expect(mailerAt('0.0.0.0').send(letter)).rejects.toThrow('could not be sent');
  expect(server.logLines.at(-1)).toContain('ETLS');
  await expect(mailerAt('127.0.0.1').send(letter)).resolves.toBe('mail');
});

test('without a mail server only new codes fail, and nobody is locked out afterwards', async () => {
  const { api } = await server.signIn();
  const email = newEmail();
  const askForCode = () => server.stranger.post('/auth/code').send({ email });
  const verify = (code) => server.stranger.post('/auth/verify').send({ email, code });
  await askForCode().expect(200);
  const port = Number(new URL(server.mailbox.url).port);

  const spent = async () =>
    (await server.orm.select().from(rateCounters)).map(({ count }) => count).sort();
  const before = await spent();

  await server.mailbox.close();
  for (let tries = 0; tries < 11; tries++) await askForCode().expect(503, /could not be sent/);
  const silent = createServer((socket) => socket.resume()).listen(port, '127.0.0.1');
  await askForCode()
    .timeout(15_000)
    .expect(503, /could not be sent/);
  await once(silent.close(), 'close');
  expect(await spent()).toEqual(before);
  await api.get('/me').expect(200);
  await verify(server.mailbox.codeFor(email)).expect(200);

  const restarted = await startMailbox(port);
  await askForCode().expect(200).then().finally(restarted.close);
  await verify(restarted.codeFor(email)).expect(200);
});
