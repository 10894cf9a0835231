import { fakeServer, signedInStore } from '../../../test/render';
import { tripsApi } from './tripsApi';

test('a withdrawn trip leaves the list once it is found to be gone, but not for want of a signal', async () => {
  const store = await signedInStore();
  const { sharedTrips, sharedTrip } = tripsApi.endpoints;
  fakeServer({
    'GET /trips': [200, { items: [{ id: 'gone' }, { id: 'unreached' }], nextCursor: null }],
    'GET /trips/gone': [404, { message: 'This trip is no longer shared.' }],
  });
  await store.dispatch(sharedTrips.initiate(undefined));
  for (const id of ['gone', 'unreached']) await store.dispatch(sharedTrip.initiate(id));
  expect(sharedTrips.select(undefined)(store.getState()).data.pages[0].items).toEqual([
    { id: 'unreached' },
  ]);
});
