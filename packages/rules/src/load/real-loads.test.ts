import { regions } from '@caravan/schema';
import { faultsOfAdvice } from '../../test/advice-faults';
import { caravanFromTemplate, caravanTemplates, outfitOf, placesOf } from '../caravans';
import { catalogueItemNamed, starterKitItems, starterKits } from '../catalogue';
import { applyAdvice, assessLoad, drained, recommend, tongueShares } from './index';

const withIds = (items) => items.map((item, index) => ({ ...item, id: `${item.name} ${index}` }));
const kitOf = (kit, caravan) => withIds(starterKitItems(kit, 'en', caravan));
const bikes = { ...catalogueItemNamed('E-bike'), id: 'bikes', qty: 2, place: 'drawbarRack' };
const family = [75, 65, 30, 20].map((massKg) => ({
  kind: massKg > 40 ? 'adult' : 'child',
  massKg,
}));

/** With gas, a mover, water and a drawbar rack, behind a car with a family in it. */
function equipped(caravan) {
  const { xMm } = caravan.zones[0];
  return {
    ...caravan,
    zones: placesOf(caravan),
    fitted: [
      { id: 'gas', massKg: 24, xMm, yMm: 0 },
      { id: 'mover', massKg: 34, xMm: -300, yMm: 0 },
      { id: 'tank', massKg: 25, drainableKg: 25, xMm: 400, yMm: 600 },
      { id: 'rack', massKg: 8, xMm: xMm + 700, yMm: 0 },
    ],
    racks: [{ code: 'drawbarRack', xMm: xMm + 700, yMm: 0, limitKg: 60 }],
    towCar: { emptyMassKg: 1600, includesDriver: true, gvmKg: 2000, occupants: family },
  };
}

function inRegion(caravan, region) {
  if (caravan.region === region) return caravan;
  const scale = tongueShares[region].least / tongueShares[caravan.region].least;
  const figures = ['emptyTongueKg', 'carMaxTongueKg', 'couplingMaxTongueKg'];
  return {
    ...caravan,
    region,
    ...Object.fromEntries(figures.map((key) => [key, caravan[key] * scale])),
  };
}

test.each(regions)('in %s, no advice for any template and kit breaks a rule', (region) => {
  const faults = caravanTemplates.flatMap((template, index) => {
    const caravan = inRegion(caravanFromTemplate(template), region);
    return starterKits.flatMap((kit, kitIndex) => {
      const isEquipped = (index + kitIndex + regions.indexOf(region)) % 2 === 1;
      const found = isEquipped
        ? faultsOfAdvice(equipped(caravan), [...kitOf(kit, { zones: placesOf(caravan) }), bikes])
        : faultsOfAdvice(caravan, kitOf(kit));
      return found.map((fault) => `${template.id}, ${kit.id}: ${fault}`);
    });
  });
  expect(faults).toEqual([]);
});

test('no template that has not been weighed is ever in the green', () => {
  for (const template of caravanTemplates) {
    const caravan = { ...caravanFromTemplate(template), id: 'caravan' };
    const outfit = outfitOf({ caravan, fittings: [], weighings: [], cars: [] });
    for (const kit of starterKits)
      expect(assessLoad(outfit, kitOf(kit)).verdict.key).not.toBe('green');
  }
});

test('a kit puts the fridge’s food in the kitchen, wherever that is', () => {
  const kitchens = caravanTemplates.flatMap((template) => {
    const zones = placesOf(caravanFromTemplate(template));
    const food = kitOf(starterKits[1], { zones }).find(({ name }) => name === 'Food in the fridge');
    const hasKitchen = zones.some(({ room }) => room === 'kitchen');
    return hasKitchen ? [zones.find(({ code }) => code === food.zone).room] : [];
  });
  expect(new Set(kitchens)).toEqual(new Set(['kitchen']));
});

test('a bike stays at home before the kettle goes to the car', () => {
  const caravan = equipped(
    caravanFromTemplate(caravanTemplates.find(({ id }) => id === 'eriba-novaline-442')),
  );
  const [{ removals }] = recommend(caravan, [...kitOf(starterKits[1], caravan), bikes]);
  expect(removals.filter(({ to }) => to === 'home')).toMatchObject([{ itemId: 'bikes' }]);
  expect(removals.length).toBeLessThanOrEqual(11);
});

test('a family with gas, a mover and two e-bikes reaches green with the first advice', () => {
  const template = caravanTemplates.find(({ id }) => id === 'tabbert-senara-490-td');
  const caravan = equipped(caravanFromTemplate(template));
  const items = [...kitOf(starterKits.find(({ id }) => id === 'family')), bikes];
  const [advice] = recommend(caravan, items);
  const packed = applyAdvice(caravan, items, advice);
  expect(assessLoad(caravan, items).verdict.status).toBe('red');
  expect(assessLoad(drained(caravan, advice.drains), packed).verdict.key).toBe('green');
  expect(packed.filter(({ place }) => place === 'home')).toEqual([]);
});

test('an overloaded caravan is not left right at its limit while the car has room', () => {
  const caravan = caravanFromTemplate(caravanTemplates.find(({ id }) => id === 'silver-442'));
  const [{ after, removals }] = recommend(caravan, kitOf(starterKits[2]));
  expect(after.payloadLeftKg).toBeGreaterThanOrEqual(3);
  expect(removals.filter(({ to }) => to !== 'car')).toEqual([]);
});

test('a kit leaves only washing things in the washroom, however the caravan is passed', () => {
  const found = caravanTemplates.flatMap((template) => {
    const stored = caravanFromTemplate(template);
    const zones = placesOf(stored);
    const items = starterKits.flatMap((kit) => kitOf(kit, stored));
    expect(items).toEqual(starterKits.flatMap((kit) => kitOf(kit, { zones })));
    return items.filter(({ zone }) => zones.find(({ code }) => code === zone).room === 'washroom');
  });
  expect(new Set(found.map(({ name }) => name))).toEqual(
    new Set(['Set of towels', 'Wash bag', 'Toilet fluid', 'Cleaning things']),
  );
});

test.each([
  ['', false],
  ['Shower', false],
  ['Bad, links', false],
  ['Garage', true],
  ['Badminton things', true],
])('advice may use an end washroom that the owner calls "%s": %s', (label, isUsed) => {
  const stored = caravanFromTemplate(caravanTemplates.find(({ id }) => id === 'coachman-vip-460'));
  const zones = stored.zones.map((zone) => (zone.xMm < 0 ? { ...zone, label } : zone));
  const caravan = { ...stored, zones, emptyTongueKg: 97, carMaxTongueKg: 100 };
  const awning = { id: 'awning', zone: 'Z4', massKg: 16, qty: 1, placement: 'inside' };
  const moves = recommend(caravan, [awning]).flatMap((advice) => advice.moves ?? []);
  expect(moves.some(({ to }) => to === 'Z6' || to === 'Z7')).toBe(isUsed);
});
