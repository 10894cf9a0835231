import { nothingWorkedOut, unknownFacts } from '@caravan/schema';
import { act, fireEvent, renderHook, screen, waitFor } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { createStore } from '@/store';
import { fakeServer, newSession, renderScreen } from '../../../test/render';
import { useSavedPitches } from './hooks/useSavedPitches';
import { PitchDetailScreen } from './screens/PitchDetailScreen';
import { ReviewEditorScreen } from './screens/ReviewEditorScreen';
import { useCommunityUpkeep } from '@/hooks/useCommunityUpkeep';
import { useHeldPitches, useLatest, usePitch } from '@/hooks/usePitchCache';
import { accountStorage } from '@/services/storage/accountStorage';
import { cacheLimits, pitchCache } from '@/services/storage/pitchCache';
import { newId, saveRecord } from '@/store/records';
import { beginSession } from '@/store/session';
import { areasApi, setArea } from '@/store/community/keptAreas';
import { noteBlocks, notePages, noteRows } from '@/store/community/pitchCopies';
import { planStay } from '@/store/community/savedPitches';

const at = '2027-01-06T10:00:00.000Z';
const area = { name: 'Garda', keptAt: at, bounds: { south: 45, west: 10, north: 46, east: 11 } };

const newRow = (fields = {}) => ({
  ...nothingWorkedOut,
  ...{ id: newId(), creatorId: null, source: 'osm', name: 'Olive Terrace', lat: 45.5, lon: 10.7 },
  ...{ type: 'campsite', description: '', facts: unknownFacts, photoKeys: [], hidden: false },
  ...{ avgRating: 5, reviewCount: 1, topTip: null },
  ...fields,
});

function inFull(row, authorIds = []) {
  const tips = authorIds.map((authorId) => ({
    ...{ id: newId(), pitchId: row.id, authorId, authorName: 'Camper', text: `By ${authorId}` },
    ...{ createdAt: at, updatedAt: at, helpfulCount: 0, votedHelpful: false },
  }));
  const pitch = {
    ...row,
    ...{ creatorName: null, osmId: null, histogram: [0, 0, 0, 0, 1], tipCount: 0, myReview: null },
    ...{ canEdit: false, editableFacts: [], removablePhotoKeys: [], createdAt: at, updatedAt: at },
  };
  const reviews = tips.map((tip) => ({ ...tip, stars: 4, tip: tip.text, hidden: false }));
  return { pitch, reviews, tips };
}

let session, store;
const pass = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));
const bookmark = ({ id, name, lat, lon }) =>
  saveRecord('savedPitch', { pitchId: id, name, lat, lon });
const serve = (...items) => ({ 'GET /pitches/pages': [200, { items, nextCursor: null }] });

async function startApp() {
  await pass();
  store = createStore();
  await store.dispatch(beginSession(session));
}

/** Runs a hook in a running app, and gives a reader of its latest result. */
async function watch(useIt) {
  const wrapper = ({ children }) => <Provider store={store}>{children}</Provider>;
  const { result } = renderHook(() => (useCommunityUpkeep(), useIt()), { wrapper });
  await pass(100);
  return () => result.current;
}

const heldIds = async () => (await watch(() => useHeldPitches(true)))().map(({ id }) => id);

beforeEach(async () => {
  jest.useFakeTimers();
  fakeServer();
  session = newSession();
  await startApp();
});
afterEach(() => jest.useRealTimers());

test('a row shows the rating that its page brought, and leaves once the pitch is gone', async () => {
  const [changed, deleted] = [newRow(), newRow()];
  store.dispatch(noteRows({ items: [changed, deleted] }));
  fakeServer(serve(inFull({ ...changed, avgRating: 2.3 })));
  const listed = await watch(() => useLatest([{ ...changed, distanceKm: 4 }, deleted]));
  await watch(() => usePitch(changed.id));
  await watch(() => usePitch(deleted.id));
  expect(listed()).toMatchObject([{ id: changed.id, avgRating: 2.3 }]);
});

test('Saved is brought up to date, and still knows what is gone after a restart', async () => {
  const rows = [newRow(), newRow()];
  store.dispatch(notePages({ items: rows.map((row) => inFull(row)) }, []));
  rows.forEach(bookmark);
  const expected = [{ avgRating: 2.3 }, { name: 'Olive Terrace', isGone: true }];
  fakeServer(serve(inFull({ ...rows[0], avgRating: 2.3 })));
  expect((await watch(() => useSavedPitches(true)))()).toMatchObject(expected);

  fakeServer();
  await startApp();
  expect((await watch(() => useSavedPitches(true)))()).toMatchObject(expected);
});

test('a bookmark and a booking move to the pitch that theirs was merged into', async () => {
  const [repeat, kept] = [newRow(), newRow()];
  const { id: pitchId, name, lat, lon } = repeat;
  store.dispatch(planStay({ pitchId, name, lat, lon, note: 'No. 4711' }, { name: 'Summer' }));
  const pages = [inFull({ ...repeat, mergedInto: kept.id }), inFull(kept)];
  const asked = ({ params }) => pages.filter(({ pitch }) => params.ids.includes(pitch.id));
  fakeServer({ 'GET /pitches/pages': (request) => [200, { items: asked(request) }] });
  expect((await watch(() => useSavedPitches(true)))()).toEqual([kept]);
  expect(store.getState().records.tables.plannedStay).toMatchObject([
    { pitchId: kept.id, note: 'No. 4711' },
  ]);
});

test('a bookmark made during an outage is copied when it ends', async () => {
  const row = newRow();
  await watch(() => null);
  await act(async () => bookmark(row));
  await pass(100);
  fakeServer(serve(inFull(row, [newId()])));
  await pass(15_100);
  expect(await pitchCache.pages.read()).toMatchObject([[row.id, { reviews: [{ stars: 4 }] }]]);
});

test('offline, a blocked author is left out, also of a pitch known only as a row', async () => {
  const [blocked, other] = [newId(), newId()];
  const [opened, listed] = [0, 1].map(() => newRow({ topTip: 'Go', topTipAuthorId: blocked }));
  store.dispatch(notePages({ items: [inFull(opened, [blocked, other])] }, []));
  store.dispatch(noteRows({ items: [opened, listed] }));
  store.dispatch(noteBlocks([blocked]));
  await startApp();

  const rest = [{ authorId: other }];
  const open = async ({ id }) => (await watch(() => usePitch(id)))().pitch;
  expect(await open(opened)).toMatchObject({ topTip: null, tips: rest, reviews: rest });
  expect(await open(listed)).toEqual({ ...listed, topTip: null });
});

test('offline, a page that is older than its row does not contradict it', async () => {
  const row = newRow({ reviewCount: 0 });
  const page = inFull(row);
  page.pitch.histogram = [0, 0, 0, 0, 0];
  store.dispatch(notePages({ items: [page] }, []));
  store.dispatch(noteRows({ items: [{ ...row, reviewCount: 4, topTip: 'Turn early.' }] }));
  renderScreen(PitchDetailScreen, { store, params: { pitchId: row.id } });
  await pass(100);
  expect(screen.getByText('Turn early.')).toBeTruthy();
  expect(screen.getByText(/load when you have a signal/)).toBeTruthy();
  expect(screen.queryByText(/No tips yet/)).toBeNull();
  expect(screen.queryByLabelText(/^5 stars: 0/)).toBeNull();
});

test('a review begun on a bare row leaves the earlier text and tip alone', async () => {
  const row = newRow();
  store.dispatch(noteRows({ items: [row] }));
  renderScreen(ReviewEditorScreen, { store, params: { pitchId: row.id } });
  await pass(100);
  fireEvent.press(screen.getByLabelText('2 stars'));

  const { pitch, reviews, tips } = inFull(row, [session.user.id]);
  const sent = [];
  fakeServer({
    ...serve({ pitch: { ...pitch, myReview: reviews[0] }, reviews, tips }),
    [`POST /pitches/${row.id}/reviews`]: ({ data }) => (sent.push(JSON.parse(data)), [422, {}]),
  });
  fireEvent.press(screen.getByText('Publish review'));
  await pass(1000);
  expect(sent).toEqual([]);
  fireEvent.press(screen.getByText('Update review'));
  await waitFor(() => expect(sent).toHaveLength(1));
  expect(sent[0]).toMatchObject({ stars: 2, text: reviews[0].text, tip: reviews[0].tip });
});

test('what is kept or saved stays, and browsing pushes out only the oldest rows', async () => {
  const [alone, shared, saved, oldest] = [newRow(), newRow(), newRow(), newRow()];
  await store.dispatch(setArea('a', area, [inFull(alone), inFull(shared), inFull(saved)]));
  await store.dispatch(setArea('b', area, [inFull(shared)]));
  bookmark(saved);
  store.dispatch(noteRows({ items: [oldest] }));
  await pass(1);
  const browsed = Array.from({ length: cacheLimits.browsed }, () => newRow());
  store.dispatch(noteRows({ items: browsed }));
  await pass(1);
  await store.dispatch(setArea('a'));
  await startApp();
  expect((await heldIds()).sort()).toEqual([shared, saved, ...browsed].map(({ id }) => id));
});

test('an area that does not fit leaves nothing behind', async () => {
  const { keyValue } = accountStorage();
  const setMany = keyValue.setMany.bind(keyValue);
  let calls = 0;
  await pass();
  jest
    .spyOn(keyValue, 'setMany')
    .mockImplementation((texts) => (++calls > 2 ? Promise.reject(Error('Full')) : setMany(texts)));
  const pitches = Array.from({ length: 600 }, () => inFull(newRow()));
  await expect(store.dispatch(setArea('alps', area, pitches))).rejects.toThrow('Full');
  expect((await keyValue.getAllKeys()).filter((key) => key.startsWith('pitches/'))).toEqual([]);
});

test('what 0.2.0 kept opens whole, and a damaged entry counts as missing', async () => {
  const without = (object, names) =>
    Object.fromEntries(Object.entries(object).filter(([name]) => !names.includes(name)));
  const row = {
    ...without(newRow(), Object.keys(nothingWorkedOut)),
    facts: { caravansAllowed: true, maxLengthM: 9, power: null, season: 'Mar-Oct' },
  };
  const kept = inFull(row, [newId()]);
  await accountStorage().keyValue.setMany({
    [`pitches/entry/${row.id}`]: JSON.stringify({ row, kept }),
    [`pitches/entry/${newId()}`]: '{"row":',
    'pitches/shelf/garda': JSON.stringify({ ids: [row.id], area }),
    'pitches/shelf/listed': JSON.stringify({ ids: [row.id] }),
  });
  const opened = await watch(() => usePitch(row.id));
  expect(opened().pitch).toMatchObject({ ...kept.pitch, reviews: kept.reviews, tips: kept.tips });
  expect(await heldIds()).toEqual([row.id]);
  const areas = await watch(() => areasApi.useKeptAreasQuery().data);
  expect(areas()).toMatchObject([{ id: 'garda', count: 1, ...area }]);
});
