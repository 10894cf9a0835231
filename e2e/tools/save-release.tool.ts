// `npm run save-release` keeps what this release stores on a server and a device in
// e2e/releases/VERSION. released-data.spec.ts holds every later release to opening it.
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pushRecords } from '@caravan/testkit';
import { recordTypes } from '@caravan/schema';
import { version } from '../../package.json';
import { withDemo } from '../support/demo';
import { entryCard, gpxFile, importGpx, openTripAs, textField } from '../support/diary';
import { button, callApi, expect, openTab, test } from '../support/fixtures';
import { addToZone, field } from '../support/load';
import { addPhotos } from '../support/photos';
import { recordsOnServer } from '../support/records';
import { findPitch, newCamper, publishPitch, publishReview, radio } from '../support/reviews';

const folder = join(__dirname, '../releases', version);

async function seedCommunity(server, account) {
  const call = (method, path, body?) => callApi(server, account, method, path, body);
  const [neighbour, seller] = [
    await newCamper(server, 'Neighbour'),
    await newCamper(server, 'Seller'),
  ];
  const pitch = await publishPitch(server, neighbour, {
    name: 'Olive Terrace',
    facts: { power: true, season: 'Apr-Oct' },
  });
  const stay = { month: '2026-06', price: { amount: 38, currency: 'EUR' }, outfitM: 12.4 };
  await publishReview(server, account, pitch, { stars: 4, text: 'Quiet', tip: 'Come early', stay });
  await call('PATCH', `/pitches/${pitch.id}/facts`, { dogs: true });
  const liked = await publishReview(server, neighbour, pitch, { stars: 5, text: 'Shady' });
  await call('PUT', `/reviews/${liked.id}/helpful`);
  const spam = await publishReview(server, seller, pitch, { stars: 1, text: 'Cheap tents!' });
  await call('POST', '/reports', {
    targetType: 'review',
    targetId: spam.id,
    category: 'spam',
    reason: 'An advert',
  });
  await call('PUT', `/me/blocks/${seller.user.id}`);
  return pitch;
}

async function seedRecords(server, account, { id: pitchId, name, lat, lon }) {
  const { records } = await callApi(server, account, 'GET', '/sync/pull');
  const caravanId = records.find(({ type }) => type === 'caravan').id;
  const [taskId, tripId, entryId, listId] = Array.from({ length: 4 }, () => randomUUID());
  const entry = { tripId, date: '2026-06-02', text: 'Rain all day' };
  await pushRecords(server, account, [
    { type: 'settings', id: '00000000-0000-4000-8000-000000000001', data: { language: 'en' } },
    {
      type: 'maintenanceTask',
      id: taskId,
      data: { caravanId, name: 'Gas test', intervalMonths: 24 },
    },
    { type: 'serviceRecord', data: { taskId, doneAt: '2026-04-01', km: 12_000, costCents: 4500 } },
    { type: 'savedPitch', data: { pitchId, name, lat, lon } },
    { type: 'pitchList', id: listId, data: { name: 'Next summer' } },
    {
      type: 'plannedStay',
      data: { listId, pitchId, name, lat, lon, arrival: '2027-07-15', departure: '2027-07-29' },
    },
    { type: 'mergeNote', data: { reason: 'misfit', recordId: taskId, name: 'Gas test' } },
    { type: 'trip', id: tripId, data: { title: 'Lake Garda', startDate: '2026-06-01' } },
    { type: 'diaryEntry', id: entryId, data: entry },
    { type: 'keptRoutePart', data: { tripId, entryId, lat: '1', lon: '0', time: '' } },
  ]);
  const rival = {
    type: 'diaryEntry',
    id: entryId,
    updatedAt: new Date().toISOString(),
    base: null,
    data: { ...entry, text: 'Sun after all' },
  };
  await callApi(server, account, 'POST', '/sync/push', { deviceId: 'tablet', records: [rival] });
  return tripId;
}

async function writeEntry(page, text, gpx?) {
  await button(page, 'Write an entry').click();
  await textField(page).fill(text);
  await addPhotos(page);
  await expect(page.getByRole('img', { name: 'Photo 1 of 1' })).toBeVisible();
  if (gpx) {
    await importGpx(page, gpx);
    await expect(page.getByText(/200 points/).first()).toBeVisible();
  }
  await button(page, 'Save').click();
  await expect(entryCard(page, text)).toBeVisible();
}

async function weigh(page) {
  await button(page, 'Weigh').click();
  await radio(page, 'No luggage').click();
  await field(page, 'Measured tongue load').fill('88');
  await button(page, 'Correct my figures').click();
}

async function changeWithNoSignal(page) {
  await button(page, 'Edit caravan').click();
  await field(page, 'Name').fill('Renamed with no signal');
  await button(page, 'Save').click();
  await openTab(page, 'Load');
  await addToZone(page, 'Z4', 'Packed with no signal', '7');
  console.log(
    `Figures for released-data.spec.ts: ${await page.getByTestId('load-panel').innerText()}`,
  );
  await openTab(page, 'Home');
  await expect(page.getByText('2 changes are waiting')).toBeVisible();
}

test('save-release', ({ page, context }) =>
  withDemo(async (server, account) => {
    const pitch = await seedCommunity(server, account);
    const tripId = await seedRecords(server, account, pitch);
    await openTripAs(page, server, account);
    await writeEntry(page, 'Over the Brenner', gpxFile(200));
    await button(page, 'Back').click();
    await findPitch(page, pitch);
    await button(page, 'Back').click();
    await openTab(page, 'Home');
    await weigh(page);
    await button(page, /^Checklists/).click();
    await page.getByRole('checkbox').first().click();
    await button(page, 'Back').click();
    await expect.poll(() => recordsOnServer(server, account, 'checklistTick')).toHaveLength(1);
    await expect(page.getByText('Everything is synced')).toBeVisible();
    await callApi(server, account, 'POST', `/trips/${tripId}/share`, {});

    const { records } = await callApi(server, account, 'GET', '/sync/pull');
    expect(new Set(records.map(({ type }) => type))).toEqual(new Set(recordTypes));
    const exported = await callApi(server, account, 'GET', '/me/export');

    await server.stop();
    await changeWithNoSignal(page);
    const { origins } = await context.storageState({ indexedDB: true });

    // Fails if the folder exists: what a release stored is never rewritten.
    mkdirSync(folder);
    writeFileSync(join(folder, 'device.json'), JSON.stringify(origins[0].indexedDB));
    writeFileSync(join(folder, 'expected.json'), JSON.stringify({ records, exported }));
    execFileSync('tar', [
      '-cJf',
      join(folder, 'server.tar.xz'),
      '-C',
      `${server.env.DATA_DIR}-demo`,
      '.',
    ]);
  }));
