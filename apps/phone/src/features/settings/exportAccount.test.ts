import Share from 'react-native-share';
import { downloadFile, files, mkdir, serveDownload } from '../../../test/files';
import { fakeServer, newSession } from '../../../test/render';
import { failureOf } from '@/api/http';
import { photoFiles } from '@/services/device/photoFiles.service';
import { createStore } from '@/store';
import { photosChanged } from '@/store/photos/photosSlice';
import { newId, saveRecord } from '@/store/records';
import { beginSession, deleteAccount } from '@/store/session';
import { exportAccount } from './exportAccount';

const archive = '/caches/export/caravan-load-2027-06-01.zip';
let session, store;
const startExport = () => store.dispatch(exportAccount('2027-06-01'));

beforeEach(async () => {
  files.clear();
  fakeServer({ 'DELETE /me': [204] });
  Share.open.mockReset().mockResolvedValue({});
  [session, store] = [newSession(), createStore()];
  await store.dispatch(beginSession(session));
});

test('the archive is shared with what is unsent, and no file outlives the account', async () => {
  const { id: userId } = session.user;
  const [unsent, fromTablet] = [newId(), newId()];
  files.set('/picked.jpg', 'pixels');
  await photoFiles.keep(userId, unsent, 'file:///picked.jpg');
  expect(mkdir).toHaveBeenCalledWith('/documents/photos', { NSURLIsExcludedFromBackupKey: true });
  store.dispatch(photosChanged([{ key: unsent, pitchId: null, isSent: false, refusal: null }]));
  saveRecord('diaryEntry', {
    tripId: newId(),
    date: '2027-06-01',
    photoKeys: [unsent, fromTablet],
  });
  serveDownload(200, 'image/jpeg', 'other pixels');
  const { source } = await photoFiles.openPrivate(userId, fromTablet, 'full');
  expect(await photoFiles.openPrivate(userId, fromTablet, 'full')).toEqual({ source });

  serveDownload(200, 'application/zip', 'zipped');
  expect(await startExport()).toBe(true);
  expect(downloadFile.mock.lastCall[0]).toMatchObject({
    fromUrl: expect.stringMatching(/\/me\/export\/archive$/),
    headers: { Authorization: `Bearer ${session.token}` },
    cacheable: false,
  });
  const [zip, json, jpeg] = Share.open.mock.lastCall[0].urls.map((url) => files.get(url.slice(7)));
  expect([zip, jpeg]).toEqual(['zipped', 'pixels']);
  expect(JSON.parse(json)).toMatchObject({ unsentChanges: [{ type: 'diaryEntry' }] });

  await store.dispatch(deleteAccount());
  expect(files.size).toBe(0);
});

test.each([
  ['a refusal', () => serveDownload(429, 'application/json', '{"message":"Wait"}'), 'Wait'],
  [
    'a Wi-Fi sign-in page',
    () => serveDownload(200, 'text/html', '<html>'),
    "Can't reach the server",
  ],
  [
    'a break that iOS could resume',
    () =>
      downloadFile.mockImplementationOnce(
        ({ resumable }) => (resumable(), { promise: new Promise(() => {}) }),
      ),
    "Can't reach the server",
  ],
])('%s is told, and nothing is shared', async (_, answer, message) => {
  answer();
  expect(await startExport().catch(failureOf)).toMatchObject({ message });
  expect([Share.open.mock.calls, files.has(archive), files.size]).toEqual([[], false, 0]);
});

test('a full phone is not blamed on the server', async () => {
  downloadFile.mockImplementationOnce(() => ({
    promise: Promise.reject(new Error('write failed: ENOSPC')),
  }));
  expect(await startExport()).toBe(false);
});
