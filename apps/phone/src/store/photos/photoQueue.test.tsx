import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { createStore } from '..';
import { files } from '../../../test/files';
import { fakeServer, newSession, renderScreen } from '../../../test/render';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { useCommunityUpkeep } from '@/hooks/useCommunityUpkeep';
import { accountStorage } from '@/services/storage/accountStorage';
import { deleteRecord, newId, saveRecord } from '../records';
import { beginSession } from '../session';
import { sendPhotosToPitch } from './photoQueue';
import { selectPhotoUploads } from './photosSlice';

let session, store, keys;

function Editor() {
  useCommunityUpkeep();
  const [value, setValue] = useState(keys);
  return <PhotoStrip value={value} max={3} onChange={(next) => setValue((keys = next))} />;
}

async function startApp() {
  store = createStore();
  await store.dispatch(beginSession(session));
  renderScreen(Editor, { store });
  await pass(0);
}

async function restartApp() {
  await accountStorage().queue.settled();
  screen.unmount();
  await startApp();
}

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const uploads = () => selectPhotoUploads(store.getState());

async function passSeconds(seconds) {
  for (let second = 0; second < seconds; second++) await pass(1000);
}

async function choose(...sizes) {
  const assets = sizes.map((fileSize) => {
    const path = `/caches/rn_image_picker_lib_temp_${newId()}.jpg`;
    files.set(path, 'jpeg');
    return { uri: `file://${path}`, fileSize };
  });
  launchImageLibrary.mockResolvedValueOnce({ assets });
  fireEvent.press(screen.getByText('Choose photos'));
  await pass(0);
}

async function saveEntry() {
  const id = newId();
  const entry = { tripId: newId(), date: '2027-01-06', photoKeys: keys };
  await act(async () => saveRecord('diaryEntry', entry, id));
  return id;
}

/** Answers uploads with `reply`, and returns the keys that were sent. */
function serveUploads(reply = () => [201, {}], routes = {}) {
  const sent = [];
  fakeServer({
    'POST /media': ({ params }) => (sent.push(params.key), reply(params.key)),
    ...routes,
  });
  return sent;
}

beforeEach(async () => {
  jest.useFakeTimers();
  files.clear();
  fakeServer();
  [session, keys] = [newSession(), []];
  await startApp();
});
afterEach(() => jest.useRealTimers());

test('photos are asked for at 2048 px, and one over 5 MB is left out with a message', async () => {
  await choose(900_000, 5 * 2 ** 20 + 1, 5 * 2 ** 20);
  expect(launchImageLibrary).toHaveBeenLastCalledWith(
    expect.objectContaining({ maxWidth: 2048, maxHeight: 2048, quality: 0.8, selectionLimit: 3 }),
  );
  expect(keys).toHaveLength(2);
  expect(screen.getByText(/over 5 MB even after resizing/)).toBeOnTheScreen();
});

test.each([
  [{ errorCode: 'permission' }, /may not use your camera/],
  [{ errorCode: 'camera_unavailable' }, /has no camera/],
  [{ assets: [{ uri: 'file:///caches/purged.jpg', fileSize: 1 }] }, /could not be saved/],
])('the camera’s answer %j is explained', async (answer, message) => {
  launchCamera.mockResolvedValueOnce(answer);
  fireEvent.press(screen.getByText('Take a photo'));
  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(keys).toEqual([]);
});

test('a photo stays on the device until a saved entry names it', async () => {
  const sent = serveUploads();
  await choose(1000);
  await passSeconds(5);
  expect(sent).toEqual([]);
  await saveEntry();
  await passSeconds(5);
  expect(sent).toEqual(keys);
  expect(uploads()).toEqual({ waiting: 0, refused: [] });
});

test("a Wi-Fi sign-in page's 200 does not count as an upload", async () => {
  serveUploads(() => [200, '<html>Welcome to the campsite</html>']);
  await choose(1000);
  await saveEntry();
  await passSeconds(3);
  expect(uploads()).toEqual({ waiting: 1, refused: [] });
});

test('the queue backs off while the server fails, and carries on after a restart', async () => {
  const failed = serveUploads(() => [503, { message: 'Away' }]);
  await choose(1000);
  await saveEntry();
  await passSeconds(40);
  // At once, then after 1, 3, 7 and 15 seconds.
  expect(failed).toHaveLength(5);
  expect(screen.getByText(/1 photo is waiting/)).toBeOnTheScreen();

  const sent = serveUploads();
  await restartApp();
  await waitFor(() => expect(uploads().waiting).toBe(0));
  await restartApp();
  await passSeconds(5);
  expect(sent).toEqual(keys);
});

test.each([
  [500, { waiting: 1, refused: [] }],
  [429, { waiting: 1, refused: [] }],
  [403, { waiting: 0, refused: [{ key: expect.any(String), message: 'No.' }] }],
])('a photo that gets a %i does not hold up the next', async (status, left) => {
  await choose(1000, 1000);
  serveUploads((key) => (key === keys[0] ? [status, { message: 'No.' }] : [201, {}]));
  await saveEntry();
  await passSeconds(3);
  expect(uploads()).toEqual(left);

  serveUploads();
  fireEvent.press(screen.getByText('Try again'));
  await waitFor(() => expect(uploads()).toEqual({ waiting: 0, refused: [] }));
});

test('a pitch photo counts as sent only once the pitch has it', async () => {
  const pitchId = newId();
  const route = `POST /pitches/${pitchId}/photos`;
  serveUploads(undefined, { [route]: [422, { message: 'Ten photos at most.' }] });
  await choose(1000);
  await act(async () => store.dispatch(sendPhotosToPitch(keys, pitchId)));
  expect(await screen.findByText(/not uploaded. Ten photos at most/)).toBeOnTheScreen();

  serveUploads(undefined, { [route]: [201, { id: pitchId }] });
  fireEvent.press(screen.getByText('Try again'));
  await waitFor(() => expect(uploads()).toEqual({ waiting: 0, refused: [] }));
  await restartApp();
  expect([...files.keys()]).toEqual([]);
});

test('a diary photo keeps its file while its entry lasts; the picker’s copies go', async () => {
  serveUploads();
  await choose(1000);
  files.set('/caches/rn_image_picker_lib_temp_original.jpg', 'jpeg with a position');
  const entryId = await saveEntry();
  await passSeconds(2);
  await restartApp();
  expect([...files.keys()]).toEqual([`/documents/photos/${session.user.id}/${keys[0]}.jpg`]);

  await act(async () => deleteRecord('diaryEntry', entryId));
  await restartApp();
  expect([...files.keys()]).toEqual([]);
});
