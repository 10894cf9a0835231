import { readConfig } from './config';

test('by default it listens on loopback with the embedded database', () => {
  expect(readConfig({ SMTP_URL: '', DATABASE_URL: ' ' })).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 3000,
  });
});

test.each([
  [{ NODE_ENV: 'production', SMTP_URL: 'smtp://127.0.0.1' }, 'Production needs PostgreSQL'],
  [{ NODE_ENV: 'production', DATABASE_URL: 'postgres://127.0.0.1/app' }, 'needs a mail server'],
  [{ HOST: '0.0.0.0' }, 'loopback only'],
  [{ PORT: 'eighty' }, 'PORT'],
  [{ DATABASE_URL: 'mysql://127.0.0.1/app' }, 'postgres://'],
])('refuses %p', (environment, cause) => {
  expect(() => readConfig(environment)).toThrow(cause);
});
