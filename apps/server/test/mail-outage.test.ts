import { once } from 'node:events';
import { createServer } from 'node:net';
import { startMailbox } from '@caravan/testkit';
import { LOGGER } from '../src/core/logging/logger';
import { Mailer } from '../src/core/mail/mailer.service';
import { newEmail, useTestServer } from './harness';

const server = useTestServer();

test('in production, a mail server that cannot encrypt is not given the password', async () => {
  const SMTP_URL = server.mailbox.url.replace('//', '//user:password@');
  const mailerIn = (NODE_ENV) =>
    new Mailer({ ...server.config, SMTP_URL, NODE_ENV }, server.app.get(LOGGER));
  const letter = { to: newEmail(), subject: 'Code', text: '123456' };
  await expect(mailerIn('production').send(letter)).rejects.toThrow('could not be sent');
  await expect(mailerIn('development').send(letter)).resolves.toBe('mail');
});

test('without a mail server only new codes fail, and nobody is locked out afterwards', async () => {
  const { api } = await server.signIn();
  const email = newEmail();
  const askForCode = () => server.stranger.post('/auth/code').send({ email });
  const verify = (code) => server.stranger.post('/auth/verify').send({ email, code });
  await askForCode().expect(200);
  const port = Number(new URL(server.mailbox.url).port);

  await server.mailbox.close();
  for (let tries = 0; tries < 11; tries++) await askForCode().expect(503, /could not be sent/);
  const silent = createServer((socket) => socket.resume()).listen(port, '127.0.0.1');
  await askForCode()
    .timeout(15_000)
    .expect(503, /could not be sent/);
  await once(silent.close(), 'close');
  await api.get('/me').expect(200);
  await verify(server.mailbox.codeFor(email)).expect(200);

  const restarted = await startMailbox(port);
  await askForCode().expect(200).then().finally(restarted.close);
  await verify(restarted.codeFor(email)).expect(200);
});
