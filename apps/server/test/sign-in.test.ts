import { sql } from 'drizzle-orm';
import { rowsOf } from '../src/core/database/database';
import { digest } from '../src/core/digest';
import { newEmail, useTestServer } from './harness';

const server = useTestServer();

const askForCode = (email) => server.stranger.post('/auth/code').send({ email });
const verify = (email, code) => server.stranger.post('/auth/verify').send({ email, code });
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

async function mailedCode(email = newEmail()) {
  await askForCode(email).expect(200, { delivery: 'mail' });
  return { email, code: server.mailbox.codeFor(email) };
}

test('a mailed code signs in, however the address and code were typed', async () => {
  await askForCode(' Robin.Example@Example.COM ').expect(200);
  const code = server.mailbox.codeFor('robin.example@example.com');
  const { body } = await verify(
    'robin.example@example.com',
    `${code.slice(0, 3)} ${code.slice(3)}`,
  ).expect(200);

  const me = await server.stranger.get('/me').auth(body.token, { type: 'bearer' }).expect(200);
  expect(me.body).toMatchObject({ email: 'robin.example@example.com', isModerator: false });
  expect(me.body.displayName).toMatch(/^Camper \d{4}$/);
});

test.each([
  ['post@müller.example', 'Post@xn--mller-kva.example'],
  ['tom&ann@example.com', 'TOM&ANN@example.com'],
  ['jürgen@example.com', 'ju\u0308rgen@example.com'],
  ['почта@пример.рф', 'Почта@xn--e1afmkfd.xn--p1ai'],
])('%s signs in, and is the same account as %s', async (email, respelled) => {
  const signIn = async (typed) => {
    await askForCode(typed).expect(200);
    return (await verify(typed, server.mailbox.codeFor(email)).expect(200)).body.user;
  };
  const user = await signIn(email);
  expect(user.email).toBe(email);
  expect(await signIn(respelled)).toEqual(user);
});

test.each([
  'a@b',
  'a b@c.de',
  'a@b.de,c@d.de',
  'a..b@c.de',
  '"a"@b.de',
  'a%b.de@c.de',
  'a@1.2.3.4',
])('%s is no address', (email) => askForCode(email).expect(422, /name@example.com/));

test('a code works once, even when sent several times at once', async () => {
  const { email, code } = await mailedCode();
  const replies = await Promise.all([1, 2, 3].map(() => verify(email, code)));
  expect(replies.map((reply) => reply.status).sort()).toEqual([200, 422, 422]);
});

test.each([
  [4, 200],
  [5, 422],
])('after %i wrong tries the right code gets %i', async (tries, status) => {
  const { email, code } = await mailedCode();
  await Promise.all(
    Array.from({ length: tries }, () => verify(email, otherThan(code)).expect(422)),
  );
  await verify(email, code).expect(status);
});

test('a code expires after ten minutes', async () => {
  const { email, code } = await mailedCode();
  await server.orm.execute(
    sql`update sign_in_codes set expires_at = expires_at - interval '10 minutes'`,
  );
  await verify(email, code).expect(422);
});

test('replies are the same with and without an account', async () => {
  const { user } = await server.signIn();
  const replies = async (email) => {
    const asked = await askForCode(email);
    const refused = await verify(email, otherThan(server.mailbox.codeFor(email)));
    return [asked.status, asked.body, refused.status, refused.body];
  };
  expect(await replies(user.email)).toEqual(await replies(newEmail()));
});

test('an address gets ten codes an hour, and what it is refused costs its neighbours nothing', async () => {
  const email = newEmail();
  await Promise.all(Array.from({ length: 10 }, () => askForCode(email).expect(200)));
  const spent = () => rowsOf(server.orm, sql`select sum(count) from rate_counters`);
  const before = await spent();
  const refused = await askForCode(email).expect(429);
  await verify(newEmail(), '123456').expect(422);
  expect(await spent()).toEqual(before);
  expect(Number(refused.headers['retry-after'])).toBeGreaterThan(3000);
  await askForCode(newEmail()).expect(200);
});

test('a mailbox gets thirty codes a day, under all its addresses together', async () => {
  const email = newEmail();
  await askForCode(email).expect(200);
  const key = digest(`codes per mailbox, daily:${email}`);
  await server.orm.execute(sql`update rate_counters set count = 30 where key = ${key}`);
  await askForCode(email.replace('@', '+more@')).expect(429);
});

test('signing out ends that token and no other', async () => {
  const phone = await server.signIn();
  const tablet = await server.signIn(phone.user.email);
  await phone.api.post('/auth/sign-out').expect(204);
  await phone.api.get('/me').expect(401);
  await tablet.api.get('/me').expect(200, phone.user);
});

test('a token lives on while it is used, and ends when it is not', async () => {
  const { api, user } = await server.signIn();
  const age = (days) =>
    server.orm.execute(
      sql`update access_tokens set expires_at = expires_at - make_interval(days => ${days}) where user_id = ${user.id}`,
    );
  for (const [days, status] of [
    [390, 200],
    [390, 200],
    [401, 401],
  ]) {
    await age(days);
    await api.get('/me').expect(status);
  }
});

test('codes and tokens are stored only as hashes', async () => {
  const { token, user } = await server.signIn();
  const { code } = await mailedCode(user.email);
  const stored = JSON.stringify([
    await rowsOf(server.orm, sql`select token_digest from access_tokens`),
    await rowsOf(server.orm, sql`select email_digest, salt, code_hash from sign_in_codes`),
  ]);
  for (const secret of [token, code, user.email]) expect(stored).not.toContain(secret);
});

test('a user changes their display name, and nothing else', async () => {
  const { api } = await server.signIn();
  await api.patch('/me').send({ displayName: ' Tourer ' }).expect(200);
  await api.patch('/me').send({ displayName: 'Tourer', isModerator: true }).expect(422);
  expect((await api.get('/me')).body).toMatchObject({ displayName: 'Tourer', isModerator: false });
});

test("mails and messages are in the caller's language", async () => {
  const email = newEmail();
  await askForCode(email).set('accept-language', 'de-DE').expect(200);
  expect(server.mailbox.lastTo(email)).toContain('Dein Anmeldecode lautet');
  const refused = await askForCode('nobody').set('accept-language', 'de').expect(422);
  expect(refused.body.message).toBe(
    'email: Bitte eine E-Mail-Adresse wie name@example.com eingeben.',
  );
});
