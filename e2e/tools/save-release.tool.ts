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
import { addToZone } from '../support/load';
import { addPhotos } from '../support/photos';
import { recordsOnServer } from '../support/records';

const folder = join(__dirname, '../releases', version);

async function seedWhatTheDemoLacks(server, account) {
  const get = (path) => callApi(server, account, 'GET', path);
  const caravanId = (await get('/sync/pull')).records.find(({ type }) => type === 'caravan').id;
  const [{ id: pitchId, name, lat, lon }] = (await get('/pitches?q=sample')).items;
  const [taskId, tripId, entryId] = [randomUUID(), randomUUID(), randomUUID()];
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
  await callApi(server, account, 'POST', `/pitches/${pitchId}/reviews`, {
    stars: 4,
    text: 'Quiet',
    tip: 'Come early',
  });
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

test('save-release', ({ page, context }) =>
  withDemo(async (server, account) => {
    const tripId = await seedWhatTheDemoLacks(server, account);
    await openTripAs(page, server, account);
    await writeEntry(page, 'Over the Brenner', gpxFile(200));
    await button(page, 'Back').click();
    await openTab(page, 'Home');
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
    await openTab(page, 'Load');
    await addToZone(page, 'Z4', 'Packed with no signal', '7');
    await openTab(page, 'Home');
    await expect(page.getByText('1 change is waiting')).toBeVisible();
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
