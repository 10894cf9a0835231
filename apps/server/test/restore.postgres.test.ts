// The documented backup and restore, with the file store left as it is.
import { renameSync } from 'node:fs';
import { join } from 'node:path';
import { deletionReceiptName } from '@caravan/schema';
import { scratchFolder } from '@caravan/testkit';
import { v5 } from 'uuid';
import { addPitch, decide, idsOf, read, readAll, review, signInMany } from './community';
import { uploadPhoto } from './photos';
import { databases, runBackup, runCommand, startBuiltServer } from './processes';
import { edited, entry, liveRecords, pull, push, trip } from './sync-records';

jest.setTimeout(180_000);

let server, folder;
afterEach(async () => {
  await server.close();
  folder.remove();
});

async function shareTrip({ api }) {
  const [journey, photoKey] = [trip(), await uploadPhoto(api)];
  const day = entry(journey, 'Ann was ill. It rained.', [photoKey]);
  await push(api, 'phone', journey, day);
  await api.post(`/trips/${journey.id}/share`).expect(201);
  return { id: journey.id, day, photoKey };
}

test.each(databases)('a restore undoes nothing that was taken back (%s)', async (_, settings) => {
  [server, folder] = [await startBuiltServer(await settings()), scratchFolder()];
  const [author, leaver, moderator, demoted] = await signInMany(server, 4);
  const lostPhone = await server.signIn(author.user.email);
  const [kept, withdrawn, shortened] = [
    await shareTrip(author),
    await shareTrip(author),
    await shareTrip(author),
  ];
  await shareTrip(leaver);
  const photoKey = await uploadPhoto(author.api);
  const [spam, driveway] = [await addPitch(author), await addPitch(author)];
  const campsite = await addPitch(author, { photoKeys: [photoKey] });
  await review(author, campsite, { stars: 1 });
  if (!server.env.DATABASE_URL)
    expect(() => runBackup(server.env, 'save', folder)).toThrow('Stop the server');
  await server.stop();
  for (const { user } of [moderator, demoted])
    await runCommand(server, 'grant-moderator', user.email);
  runBackup(server.env, 'save', folder);

  await runCommand(server, 'grant-moderator', '--revoke', demoted.user.email);
  await server.start();
  await author.api.delete(`/trips/${withdrawn.id}/share`).expect(204);
  await push(author.api, 'phone', edited(shortened.day, 1, { text: 'It rained.' }));
  await lostPhone.api.post('/auth/sign-out').expect(204);
  await decide(moderator, 'hide', 'pitch', spam);
  await author.api.delete(`/pitches/${driveway.id}`).expect(204);
  await author.api.delete(`/pitches/${campsite.id}/reviews/mine`).expect(204);
  await author.api.delete(`/pitches/${campsite.id}/photos/${photoKey}`);
  const leaversTablet = await server.signIn(leaver.user.email);
  await leaver.api.delete('/me').expect(204);
  const [newcomer, passerBy] = await signInMany(server, 2);
  await passerBy.api.delete('/me').expect(204);
  await push(newcomer.api, 'phone', trip());
  const { cursor } = await pull(newcomer.api);
  await server.stop('SIGKILL');

  expect(() => runBackup(server.env, 'restore', folder)).toThrow('already exists');
  if (server.env.DATABASE_URL) Object.assign(server.env, await settings());
  else renameSync(join(server.env.DATA_DIR, 'database'), join(folder.path, 'broken'));
  runBackup(server.env, 'restore', folder);
  await server.start();

  expect(idsOf(await readAll(moderator, '/trips'))).toEqual([kept.id]);
  await moderator.api.get(`/media/${kept.photoKey}`).expect(200);
  await moderator.api.get(`/media/${withdrawn.photoKey}`).expect(404);
  expect(await liveRecords(author.api, 'trip')).toHaveLength(3);
  await lostPhone.api.get('/me').expect(401);
  for (const { id } of [spam, driveway]) await demoted.api.get(`/pitches/${id}`).expect(404);
  expect(await read(demoted, `/pitches/${campsite.id}`)).toMatchObject({
    reviewCount: 0,
    photoKeys: [],
  });
  expect((await read(demoted, '/me')).isModerator).toBe(false);
  for (const { api } of [leaver, leaversTablet]) {
    const { body } = await api.get('/me').expect(401);
    expect(body.deletionReceipt).toBe(v5(deletionReceiptName, leaver.user.id));
  }
  for (const { user } of [leaver, passerBy])
    expect((await server.signIn(user.email)).user.id).not.toBe(user.id);
  const back = await server.signIn(newcomer.user.email);
  expect(back.user.id).toBe(newcomer.user.id);
  expect(await pull(back.api, cursor)).toMatchObject({ restarted: true });

  // Each lost change is made again only once.
  await author.api.post(`/trips/${withdrawn.id}/share`).expect(201);
  await server.stop();
  await server.start();
  await moderator.api.get(`/trips/${withdrawn.id}`).expect(200);
});
