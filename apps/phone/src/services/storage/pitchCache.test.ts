import { unknownFacts } from '@caravan/schema';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { v7 } from 'uuid';
import { cacheLimits, PitchCache } from './pitchCache';

const at = '2027-01-06T10:00:00.000Z';
const bounds = { south: 45, west: 10, north: 46, east: 11 };

const newRow = (fields = {}) => ({
  id: v7(),
  creatorId: null,
  source: 'osm',
  name: 'Olive Terrace',
  lat: 45.5,
  lon: 10.7,
  type: 'campsite',
  description: '',
  facts: unknownFacts,
  photoKeys: [],
  avgRating: 0,
  reviewCount: 0,
  topTip: null,
  hidden: false,
  ...fields,
});

function inFull(row, authorIds = []) {
  const written = authorIds.map((authorId) => ({
    id: v7(),
    pitchId: row.id,
    authorId,
    authorName: 'Camper',
    text: `By ${authorId}`,
    createdAt: at,
    updatedAt: at,
    helpfulCount: 0,
    votedHelpful: false,
  }));
  const detail = {
    creatorName: null,
    osmId: null,
    histogram: [0, 0, 0, 0, 0],
    tipCount: 0,
    myReview: null,
    canEdit: false,
  };
  return {
    pitch: {
      ...row,
      ...detail,
      editableFacts: [],
      removablePhotoKeys: [],
      createdAt: at,
      updatedAt: at,
    },
    reviews: written.map((one) => ({ ...one, stars: 4, tip: one.text, hidden: false })),
    tips: written,
  };
}

const area = (id) => ({ id, name: id, bounds, keptAt: at });
const idsIn = async (cache) => (await cache.allPitches()).map(({ id }) => id).sort();

let storage, cache;
beforeEach(() => {
  storage = createAsyncStorage(v7());
  cache = new PitchCache(storage);
});

test('a pitch stays for as long as one area or a bookmark holds it, across restarts', async () => {
  const [alone, shared, saved] = [newRow(), newRow(), newRow()];
  await cache.keepArea(
    area('garda'),
    [alone, shared, saved].map((row) => inFull(row)),
  );
  await cache.keepArea(area('verona'), [inFull(shared)]);
  await cache.holdSaved([saved.id]);

  const restarted = new PitchCache(storage);
  await restarted.removeArea('garda');
  expect(await idsIn(restarted)).toEqual([shared.id, saved.id]);
  expect(await restarted.areas()).toEqual([{ ...area('verona'), count: 1 }]);
  expect((await restarted.find([alone.id])).size).toBe(0);
});

test('browsing pushes out the oldest rows, but never a kept pitch', async () => {
  const [kept, oldest] = [newRow(), newRow()];
  await cache.keepArea(area('garda'), [inFull(kept)]);
  await cache.noteListed([kept, oldest]);
  await cache.noteListed(Array.from({ length: cacheLimits.listed }, () => newRow()));
  expect([...(await cache.find([kept.id, oldest.id])).keys()]).toEqual([kept.id]);
  expect(await idsIn(cache)).toHaveLength(cacheLimits.listed + 1);
});

test('a newer row or detail leaves the kept reviews in place', async () => {
  const row = newRow();
  const kept = inFull(row, [v7()]);
  await cache.keepArea(area('garda'), [kept]);
  await Promise.all([
    cache.noteOpened({ pitch: kept.pitch }),
    cache.noteListed([{ ...row, name: 'Renamed' }]),
  ]);
  expect((await cache.find([row.id])).get(row.id).kept).toEqual({
    ...kept,
    pitch: { ...kept.pitch, name: 'Renamed' },
  });
});

test('an area that does not fit leaves nothing behind, and the cache goes on working', async () => {
  const setMany = storage.setMany.bind(storage);
  jest
    .spyOn(storage, 'setMany')
    .mockImplementationOnce(setMany)
    .mockRejectedValueOnce(new Error('Full'));
  const pitches = Array.from({ length: 600 }, () => inFull(newRow()));
  await expect(cache.keepArea(area('alps'), pitches)).rejects.toThrow('Full');
  expect(await storage.getAllKeys()).toEqual([]);
  expect(await cache.areas()).toEqual([]);
});

test('a damaged entry counts as missing', async () => {
  const [good, damaged] = [newRow(), newRow()];
  await cache.noteListed([good, damaged]);
  await storage.setMany({ [`pitches/entry/${damaged.id}`]: '{"row":' });
  expect(await idsIn(new PitchCache(storage))).toEqual([good.id]);
});

test("a blocked author's words leave the device", async () => {
  const [blocked, other] = [v7(), v7()];
  const row = newRow({ topTip: `By ${blocked}` });
  await cache.noteOpened(inFull(row, [blocked, other]));
  await cache.dropAuthor(blocked);
  const entry = (await cache.find([row.id])).get(row.id);
  expect(JSON.stringify(entry)).not.toContain(blocked);
  expect(entry.row.topTip).toBe(`By ${other}`);
});
