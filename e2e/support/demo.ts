import { startServerProcess } from '@caravan/testkit';

export const demoEmail = 'demo@example.com';

/** A server of its own with the samples of `serve --demo`, signed in as the demo's owner. */
export async function withDemo(work) {
  const server = await startServerProcess({}, ['--demo']);
  try {
    await work(server, await server.signIn(demoEmail));
  } finally {
    await server.close();
  }
}
