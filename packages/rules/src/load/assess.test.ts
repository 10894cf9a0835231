import { assessLoad, centreOfGravity, previewPlaces, tongueTerms } from './assess';
import { caravanWith, item } from '../../test/load-fixtures';

const caravan = caravanWith();

test('20 kg at 3,000 mm adds 15 kg to the nose', () => {
  expect(assessLoad(caravan, [item('Z1', 20)])).toMatchObject({
    totalKg: 1220,
    tongueKg: 75,
    tonguePercent: 7500 / 1220,
    payloadLeftKg: 280,
    status: 'green',
  });
});

test.each([
  [23.9, 'amber', 'belowLegal'],
  [25, 'amber', 'light'],
  [47.9, 'amber', 'light'],
  [48, 'green', 'good'],
  [94.9, 'green', 'good'],
  [95, 'amber', 'nearLimit'],
  [100, 'amber', 'nearLimit'],
  [100.1, 'red', 'overLimit'],
  [0, 'amber', 'belowLegal'],
  [-0.1, 'red', 'lifting'],
])('%d kg on the nose of 1,200 kg is %s (%s)', (emptyTongueKg, status, finding) => {
  expect(assessLoad(caravanWith({ emptyTongueKg }), [])).toMatchObject({ status, finding });
});

test('the lower of the two limits binds', () => {
  const { band } = assessLoad(caravanWith({ couplingMaxTongueKg: 75 }), []);
  expect(band).toMatchObject({ limitKg: 75, limitedBy: 'coupling' });
});

test('a rounding error does not overload a caravan that is exactly full', () => {
  const full = caravanWith({ emptyMassKg: 1200.1, gvmKg: 1200.3 });
  expect(assessLoad(full, [item('Z4', 0.1, { qty: 2 })]).status).toBe('green');
  expect(assessLoad(full, [item('Z4', 0.1, { qty: 3 })]).status).toBe('red');
});

test('the sides turn amber above 30 kg and leave the status alone', () => {
  expect(assessLoad(caravan, [item('Z5', 60)])).toMatchObject({ sideKg: -30, sideStatus: 'green' });
  expect(assessLoad(caravan, [item('Z5', 62)])).toMatchObject({
    imbalanceKg: 31,
    sideStatus: 'amber',
    status: 'green',
  });
});

test('items in the car or at home weigh nothing', () => {
  const away = [item('Z1', 50, { place: 'car' }), item('Z6', 50, { place: 'home' })];
  expect(assessLoad(caravan, away)).toMatchObject({ totalKg: 1200, tongueKg: 60, sideKg: 0 });
});

test.each([
  ['europe', 48, 72],
  ['northAmerica', 120, 150],
  ['australia', 96, 120],
])('%s asks for %d kg and aims at %d kg', (region, leastKg, aimKg) => {
  const strong = caravanWith({ region, carMaxTongueKg: 200, couplingMaxTongueKg: 200 });
  expect(assessLoad(strong, []).band).toMatchObject({ leastKg, aimKg });
});

test('without a green band the aim is just under the limit', () => {
  const heavy = caravanWith({ emptyMassKg: 1800, gvmKg: 2000, carMaxTongueKg: 75 });
  expect(assessLoad(heavy, []).band).toMatchObject({ hasGreen: false, aimKg: 74 });
});

test('a preview is what moving or loading the item gives', () => {
  for (const chairs of [item('Z2', 4, { qty: 4 }), item('Z2', 4, { qty: 4, place: 'car' })]) {
    const previews = previewPlaces(caravan, assessLoad(caravan, [chairs]), chairs);
    for (const { code } of caravan.zones) {
      expect(previews[code]).toEqual(assessLoad(caravan, [item(code, 16)]));
    }
  }
});

test('the terms add up to the tongue load, and the rest describes where the mass is', () => {
  const items = [item('Z4', 40), item('Z6', 20), item('Z1', 20)];
  expect(tongueTerms(caravan, items).map((term) => term.tongueKg)).toEqual([15, -10, 0]);
  expect(centreOfGravity(caravan, assessLoad(caravan, items))).toEqual({
    xMm: (65 * 4000) / 1280,
    yMm: (60 * 600) / 1280,
  });
});

test('fittings and racks count at their own positions', () => {
  const fitted = caravanWith({
    fitted: [{ id: 'gas', massKg: 24, xMm: 3000, yMm: 0 }],
    racks: [{ code: 'drawbarRack', xMm: 3600, yMm: 0, limitKg: 60 }],
  });
  const bikes = item('Z4', 25, { qty: 2 });
  const { drawbarRack, rearRack } = previewPlaces(fitted, assessLoad(fitted, [bikes]), bikes);
  expect(drawbarRack).toMatchObject({ totalKg: 1274, tongueKg: 60 + 18 + 45 });
  expect(rearRack).toBeUndefined();
});

test('what was on a rack that is gone still counts', () => {
  expect(assessLoad(caravan, [item('Z4', 25, { place: 'rearRack' })]).totalKg).toBe(1225);
});
