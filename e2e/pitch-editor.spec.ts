import { expectAccessible } from './support/accessibility';
import { button, callApi, expect, openAs, openTab, test } from './support/fixtures';
import { addPhotos, chooseFiles, photoFile } from './support/photos';
import {
  emptyDirectory,
  findPitch,
  newCamper,
  openPitchAs,
  publishPitch,
  radio,
  readPitch,
  section,
  textbox,
  uniqueName,
} from './support/reviews';

test.beforeEach(emptyDirectory);

let camper;
test.beforeEach(async ({ server }) => {
  camper = await newCamper(server, 'Camper');
});

const pitchesNamed = async (server, name) =>
  (await callApi(server, camper, 'GET', `/pitches?q=${encodeURIComponent(name)}`)).items;

async function startAdding(page, server) {
  await openAs(page, server, camper);
  await openTab(page, 'Pitches');
  await button(page, 'More pitch actions').click();
  await button(page.getByRole('dialog'), /^Add a pitch/).click();
}

async function placeAt(page, coordinates) {
  await button(page, /^(Set the position|Move)$/).click();
  await textbox(page, 'Coordinates').fill(coordinates);
  await button(page, 'Use this position').click();
}

test('a pitch is added with a warning, facts and photos, then edited and deleted', async ({
  page,
  server,
  account,
}) => {
  const neighbour = await publishPitch(server, account, { lat: 47.001, lon: 8 });
  const name = uniqueName('Reed Bay');
  await startAdding(page, server);
  await button(page, 'Publish pitch').click();
  await expect(page.getByText('Set the position by pin or coordinates.')).toBeVisible();
  await placeAt(page, '47,0 8,0');
  await expect(page.getByText(/already listed close by/)).toBeVisible();
  await expect(button(page, new RegExp(`${neighbour.name}.*111\\sm`))).toBeVisible();

  await textbox(page, 'Name').fill(name);
  await radio(page, 'Aire').click();
  await radio(page.getByRole('radiogroup', { name: 'Caravans allowed' }), 'Yes').click();
  await textbox(page, 'Longest outfit').fill('9,5');
  await chooseFiles(page, [
    await photoFile(page, { width: 4000, height: 3000 }),
    { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('Not a photo') },
    await photoFile(page, { hue: 20 }),
  ]);
  await expect(page.getByText(/could not be read as a photo/)).toBeVisible();
  await expect(page.getByText('2 of 10')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Publish pitch').click();

  await expect(page.getByRole('heading', { name })).toBeVisible();
  await expect.poll(async () => (await pitchesNamed(server, name))[0].photoKeys).toHaveLength(2);
  const [pitch] = await pitchesNamed(server, name);
  expect(pitch).toMatchObject({ lat: 47, lon: 8, type: 'aire', facts: { maxLengthM: 9.5 } });

  await button(page, 'Edit pitch').click();
  await textbox(page, 'Description').fill('Beside the lake.');
  await button(page, 'Remove photo 2').click();
  await button(page, 'Back').click();
  await button(page, 'Cancel').click();
  await button(page, 'Save').click();
  await expect(button(page, 'Photo 1 of 1')).toBeVisible();
  expect(await readPitch(server, account, pitch)).toMatchObject({
    description: 'Beside the lake.',
    photoKeys: [pitch.photoKeys[0]],
  });

  await button(page, 'Edit pitch').click();
  await button(page, 'Delete pitch').click();
  await button(page, 'Delete').click();
  await expect(button(page, 'More pitch actions')).toBeVisible();
  expect(await pitchesNamed(server, name)).toEqual([]);
});

test('with the camera denied and a reply lost, the pitch is published once', async ({
  page,
  context,
  server,
}) => {
  const name = uniqueName('Mill Meadow');
  // Granting one permission denies all the others.
  await context.grantPermissions(['clipboard-read']);
  await startAdding(page, server);
  await placeAt(page, '48N 9E');
  await textbox(page, 'Name').fill(name);
  await button(page, 'Take a photo').click();
  await expect(page.getByText(/may not use your camera/)).toBeVisible();

  const loseReply = (route) => route.fetch().then(() => route.abort());
  await page.route('**/pitches', loseReply, { times: 1 });
  await button(page, 'Publish pitch').click();
  await expect(page.getByRole('alert')).toHaveText("Can't reach the server");
  await button(page, 'Publish pitch').click();
  await expect(section(page, 'Reviews')).toBeAttached();
  expect(await pitchesNamed(server, name)).toMatchObject([{ photoKeys: [] }]);
});

test('photos wait through a restart, and then others see them at 2048 px', async ({
  page,
  server,
  account,
}) => {
  const pitch = await publishPitch(server, account);
  await openPitchAs(page, server, camper, pitch);
  await page.route('**/media?*', (route) => route.abort());
  await button(page, 'Add photos').click();
  await chooseFiles(page, [await photoFile(page, { width: 4000, height: 3000 })]);
  await addPhotos(page, 1);
  await expect(page.getByText('2 of 10')).toBeVisible();
  await button(page, 'Save photos').click();
  await expect(page.getByText(/2 photos are waiting/).last()).toBeVisible();

  await page.reload();
  await findPitch(page, pitch);
  await expect(button(page, 'Photo 1 of 2').locator('img')).toBeAttached();
  await page.unroute('**/media?*');
  await expect
    .poll(async () => (await readPitch(server, account, pitch)).photoKeys, { timeout: 60_000 })
    .toHaveLength(2);

  await openPitchAs(page, server, await newCamper(server, 'Reader'), pitch);
  await button(page, 'Photo 1 of 2').click();
  const viewer = page.getByRole('dialog');
  const widths = [];
  for (const number of [1, 2]) {
    const image = viewer.getByRole('img', { name: `Photo ${number} of 2` }).locator('img');
    widths.push(await image.evaluate((img) => img.decode().then(() => img.naturalWidth)));
    await button(viewer, 'Next photo').click();
  }
  expect(widths.sort()).toEqual([1200, 2048]);
  await expectAccessible(page);
  await button(viewer, 'Close').click();

  await button(page, 'Add photos').click();
  await expect(page.getByText('2 of 10')).toBeVisible();
  await expect(button(page, /^Remove photo/)).toHaveCount(0);
  await addPhotos(page, 9);
  await expect(
    page.getByText('There is room for 10 photos. The rest were left out.'),
  ).toBeVisible();
  await expect(button(page, /^Remove photo/)).toHaveCount(8);
});
