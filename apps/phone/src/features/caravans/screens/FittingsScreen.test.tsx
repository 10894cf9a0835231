import { assessLoad, caravanFromTemplate, findTemplate, outfitOf } from '@caravan/rules';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen, signedInStore } from '../../../../test/render';
import { saveRecord } from '@/store/records';
import { FittingsScreen } from './FittingsScreen';

function loadIn(store, changes = {}) {
  const { caravan, fitting, weighing, loadPlan, loadItem } = store.getState().records.tables;
  const records = {
    caravan: { ...caravan[0], ...changes },
    fittings: fitting,
    weighings: weighing,
  };
  return assessLoad(outfitOf({ ...records, cars: [] }, loadPlan[0]), loadItem);
}

/** As 0.2.0 stored it: 41 kg on the empty nose, 36 kg from the gas, and 77 kg on the scales. */
async function openStoredCaravan() {
  const store = await signedInStore();
  const eriba = caravanFromTemplate(findTemplate('eriba-touring-530'));
  const caravanId = saveRecord('caravan', {
    ...eriba,
    emptyTongueKg: 41,
    axleToCouplingMm: 4000,
    zones: eriba.zones.map((zone) => (zone.code === 'Z1' ? { ...zone, xMm: 3000 } : zone)),
    measurement: { date: '2026-07-02', tongueKg: 77 },
  });
  const planId = saveRecord('loadPlan', { caravanId, name: 'Summer' });
  saveRecord('loadItem', {
    planId,
    zone: 'Z1',
    name: 'Gas, 11 kg steel bottle',
    massKg: 24,
    qty: 2,
  });
  renderScreen(FittingsScreen, { store, params: { caravanId } });
  return store;
}

test('gas moves out of a stored plan with the same figures', async () => {
  const store = await openStoredCaravan();
  fireEvent.press(screen.getByText('Move them here'));
  expect(await screen.findByText(/2 × 24\skg · Front locker/)).toBeTruthy();
  expect(store.getState().records.tables.loadItem).toEqual([]);
  expect(loadIn(store)).toMatchObject({ tongueKg: 77, totalKg: 1058 });
});

test('correcting a moved bottle’s mass asks about the weighing, and keeps its reading', async () => {
  const store = await openStoredCaravan();
  fireEvent.press(screen.getByText('Move them here'));
  fireEvent.press(await screen.findByText('Gas, 11 kg steel bottle'));
  fireEvent.changeText(screen.getByLabelText('Mass of one full bottle'), '22');
  fireEvent.press(await screen.findByText(/^Already when weighed/));
  fireEvent.press(screen.getByText('Save'));
  expect(await screen.findByText(/2 × 22\skg/)).toBeTruthy();
  expect(loadIn(store)).toMatchObject({ tongueKg: 77, totalKg: 1054 });
});

test('a stored weighing keeps its reading when the axle length is taped later', async () => {
  const store = await openStoredCaravan();
  expect(loadIn(store, { axleToCouplingMm: 4600 }).tongueKg).toBeCloseTo(77);
  expect(store.getState().records.tables.weighing).toMatchObject([{ planName: 'Summer' }]);
});
