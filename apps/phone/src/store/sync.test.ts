import { deletionReceiptName } from '@caravan/schema';
import { files } from '../../test/files';
import { fakeServer, newSession } from '../../test/render';
import { http } from '@/api/http';
import { createStore } from '.';
import { accountStorage } from '@/services/storage/accountStorage';
import { loadKeptAccounts } from '@/services/storage/keptAccounts';
import { writeLocalPhoto } from '@/services/storage/localPhotos';
import { derivedId, newId, saveRecord } from './records';
import {
  beginSession,
  eraseFromDevice,
  leaveDeletedAccount,
  resumeSession,
  signInAgain,
  signOut,
} from './session';
import { retrySync, startSync, stopSync, syncNow } from './sync';

const trip = { title: 'Brittany', startDate: '2026-06-01', endDate: null };
const held = (data = trip, type = 'trip') => ({
  type,
  id: newId(),
  updatedAt: '2026-06-01T00:00:00.000Z',
  deviceId: 'tablet',
  deleted: false,
  data,
});
const page = (records, more = {}) => [
  200,
  { records, cursor: '1.1.a', more: false, restarted: false, ...more },
];

let store, session;
const titles = () => store.getState().records.tables.trip.map(({ title }) => title);
let leaving;
const start = () =>
  store.dispatch(startSync(() => (leaving = store.dispatch(leaveDeletedAccount()))));
async function restart() {
  await accountStorage().queue.settled();
  store = createStore();
  await store.dispatch(resumeSession());
  start();
}

beforeEach(async () => {
  fakeServer();
  files.clear();
  store = createStore();
  await store.dispatch(beginSession((session = newSession())));
  start();
});
afterEach(stopSync);

test("a Wi-Fi sign-in page's 200 acknowledges nothing", async () => {
  const portal = [200, '<html>Welcome to the campsite</html>'];
  fakeServer({ 'POST /sync/push': portal, 'GET /sync/pull': portal });
  saveRecord('trip', trip);
  await syncNow();
  expect(store.getState().sync).toMatchObject({ waiting: 1, hasPulled: false, failure: {} });
});

test('a failing push does not stop the pull', async () => {
  fakeServer({ 'POST /sync/push': [500, { message: 'Broken' }], 'GET /sync/pull': page([held()]) });
  saveRecord('trip', { ...trip, title: 'Mine' });
  await syncNow();
  expect(titles().sort()).toEqual(['Brittany', 'Mine']);
  expect(store.getState().sync).toMatchObject({ waiting: 1, failure: { message: 'Broken' } });
});

describe('a request that hangs', () => {
  /** Resolves once the request is under way. Later ones get through. */
  const hang = () =>
    new Promise((underWay) => {
      http.defaults.adapter = ({ signal }) => {
        fakeServer({ 'GET /sync/pull': page([held()]) });
        underWay();
        return new Promise((_, reject) => signal.addEventListener('abort', reject));
      };
      void syncNow();
    });
  afterEach(() => jest.useRealTimers());

  test('is cut short by "Sync now", and is no failure', async () => {
    await hang();
    await retrySync();
    expect(titles()).toEqual(['Brittany']);
    expect(store.getState().sync.failure).toBeNull();
  });

  test('is given up and repeated after 20 s of silence', async () => {
    jest.useFakeTimers();
    await hang();
    await jest.advanceTimersByTimeAsync(20_100);
    expect(titles()).toEqual(['Brittany']);
  });
});

test('data that stayed at a sign-out is listed until it is removed', async () => {
  const { keyValue, queue } = accountStorage();
  const kept = { id: session.user.id, hint: 'ow…@example.com' };
  saveRecord('trip', trip);
  await queue.settled();
  await store.dispatch(signOut({ keepsData: true }));
  expect(await loadKeptAccounts()).toContainEqual(kept);
  await eraseFromDevice(kept.id);
  expect(await keyValue.getAllKeys()).toEqual([]);
  expect(await loadKeptAccounts()).not.toContainEqual(kept);
});

test('records from a later release are kept on the device, and shown if they can be', async () => {
  const records = [held({}, 'boat'), held({ ...trip, colour: 'red' }), held({ title: 7 })];
  fakeServer({ 'GET /sync/pull': page(records) });
  await syncNow();
  expect(titles()).toEqual(['Brittany']);
  const keys = await accountStorage().keyValue.getAllKeys();
  expect(keys.filter((key) => key.startsWith('record/'))).toHaveLength(3);
});

test("a damaged record is replaced by the server's copy", async () => {
  const record = held();
  fakeServer({
    'GET /sync/pull': ({ params }) =>
      params.since === '1.1.a' ? page([]) : page([record], { restarted: !!params.since }),
  });
  await syncNow();
  await accountStorage().queue.settled();
  await accountStorage().keyValue.setMany({ [`record/trip/${record.id}`]: '{"form' });
  await restart();
  expect(titles()).toEqual([]);
  await syncNow();
  expect(titles()).toEqual(['Brittany']);
});

test('after a restore, diary photos are queued again', async () => {
  const key = newId();
  writeLocalPhoto(key, { key, addedAt: 0, pitchId: null, isSent: true, refusal: null });
  await accountStorage().queue.settled();
  fakeServer({ 'GET /sync/pull': page([], { restarted: true }) });
  await syncNow();
  expect(store.getState().photos.local[key]).toMatchObject({ isSent: false });
});

test('a reply that arrives after signing out reaches no screen and no disk', async () => {
  const { keyValue } = accountStorage();
  fakeServer({
    'GET /sync/pull': () => (
      (leaving = store.dispatch(signOut({ keepsData: false }))),
      page([held()])
    ),
  });
  await syncNow();
  await leaving;
  expect(titles()).toEqual([]);
  expect(await keyValue.getAllKeys()).toEqual([]);
});

describe('a 401', () => {
  const receiptOf = (userId) => ({ deletionReceipt: derivedId(userId, deletionReceiptName) });
  async function keysAfter(reply) {
    const { keyValue, queue } = accountStorage();
    fakeServer({ 'POST /sync/push': reply, 'GET /sync/pull': reply });
    files.set(`/documents/photos/${session.user.id}/one.jpg`, 'pixels');
    saveRecord('trip', trip);
    await syncNow();
    await Promise.all([leaving, queue.settled()]);
    return keyValue.getAllKeys();
  }

  test("with this account's deletion receipt clears the device and says why", async () => {
    expect(await keysAfter([401, receiptOf(session.user.id)])).toEqual([]);
    expect(files.size).toBe(0);
    expect(store.getState()).toMatchObject({
      session: { phase: 'signedOut' },
      notice: expect.stringContaining('account was deleted'),
    });
  });

  test.each([
    ['an ended sign-in or a restored backup', { message: 'Sign in to continue.' }],
    ['a server that only says so', { message: 'This account has been deleted.' }],
    ['a server that knows another account', receiptOf(newId())],
    ['a Wi-Fi sign-in page', '<html>Sign in</html>'],
  ])('from %s keeps the unsent edits', async (_, body) => {
    await keysAfter([401, body]);
    await restart();
    expect(titles()).toEqual(['Brittany']);
    expect(store.getState().sync.waiting).toBe(1);
  });
});

test('the same address with another id, as on a wrong server, erases nothing', async () => {
  saveRecord('trip', trip);
  await store.dispatch(signInAgain());
  await store.dispatch(beginSession(newSession()));
  expect(titles()).toEqual([]);
  await store.dispatch(signOut({ keepsData: false }));
  await store.dispatch(beginSession(session));
  expect(titles()).toEqual(['Brittany']);
});
