import { randomUUID } from 'node:crypto';
import { pushRecords } from '@caravan/testkit';
import { callApi } from './fixtures';
import { item } from './load';
import { plainCaravan } from './records';
import { newCamper, newModerator, publishPitch, publishReview } from './reviews';

export const own = {
  caravan: 'Hobby De Luxe 495 UL',
  car: 'Passat Variant',
  plan: 'Sommer am Gardasee',
  pitch: 'Camping Olivenhain am Gardasee',
  trip: 'Über die Alpen nach Italien',
  task: 'Gasprüfung',
  entry: 'Früh los, Stau am Brenner, abends der erste Sprung in den See.',
  tip: 'Von Norden anfahren: Die Gasse im Ort ist für Gespanne zu eng.',
};
const items = [
  item('Gasflasche', 'Z1', 24, { qty: 2 }),
  item('Vorzelt', 'Z2', 38),
  item('Geschirr', 'Z3', 12),
  item('Getränke', 'Z4', 18),
  item('Campingstühle', 'Z5', 4, { qty: 4 }),
  item('Kleidung', 'Z7', 22),
];
const fittings = [
  { kind: 'gas', name: 'Aluflasche', massKg: 16.5, spot: 'Z1' },
  { kind: 'tank', name: 'Frischwassertank', massKg: 45, usual: 10, spot: 'Z4' },
  { kind: 'equipment', name: 'Rangierhilfe', massKg: 34, spot: 'wheels' },
];
const car = { name: own.car, emptyMassKg: 1650, gvmKg: 2250, towingLimitKg: 2000, maxTongueKg: 75 };
export const ownWords = [...Object.values(own), ...[...items, ...fittings].map(({ name }) => name)];

function privateRecords(pitch, tripId) {
  const [caravanId, planId, carId, taskId, listId] = Array.from({ length: 5 }, () => randomUUID());
  const route = [48.1, 47.3, 46.5, 45.9, 45.5].map((lat, step) => ({ lat, lon: 11.5 - step / 5 }));
  const { id: pitchId, name, lat, lon } = pitch;
  const record = (type, data, id = randomUUID()) => ({ type, data, id });
  return [
    record('car', car, carId),
    record(
      'caravan',
      plainCaravan({ name: own.caravan, layout: 'endBedroom', odometerKm: 18_400, carId }).data,
      caravanId,
    ),
    ...fittings.map((data) => record('fitting', { ...data, caravanId })),
    record('pitchList', { name: own.trip }, listId),
    record('plannedStay', {
      listId,
      pitchId,
      name,
      lat,
      lon,
      arrival: '2027-07-15',
      departure: '2027-07-29',
    }),
    record('loadPlan', { caravanId, name: own.plan }, planId),
    ...items.map((data) => record('loadItem', { ...data, planId })),
    record('maintenanceTask', { caravanId, name: own.task, intervalMonths: 24 }, taskId),
    record('serviceRecord', { taskId, doneAt: '2023-04-12', km: 9200, costCents: 4500 }),
    record('maintenanceTask', { caravanId, name: 'Radlager', intervalKm: 20_000, lastDoneKm: 0 }),
    record('trip', { title: own.trip, startDate: '2026-06-01', endDate: '2026-06-14' }, tripId),
    record('diaryEntry', {
      tripId,
      date: '2026-06-01',
      text: own.entry,
      route,
      pitchId,
      pitch: { name, lat, lon },
    }),
  ];
}

/** A moderator who has something to show on every screen. */
export async function seedTour(server) {
  const account = await newModerator(server, []);
  const [neighbour, blocked] = [await newCamper(server, 'Marlene'), await newCamper(server, 'Udo')];
  const pitch = await publishPitch(server, neighbour, {
    name: own.pitch,
    description: 'Terrassen unter alten Olivenbäumen, fünf Minuten zu Fuß zum See.',
    facts: {
      caravansAllowed: true,
      maxLengthM: 14,
      power: true,
      water: true,
      dogs: false,
      stars: 4,
      season: 'Apr-Oct',
      phone: '+44 20 7946 0123',
      website: 'example.com',
    },
  });
  await callApi(server, blocked, 'PATCH', `/pitches/${pitch.id}/facts`, { dogs: true });
  const stay = {
    month: '2026-07',
    price: { amount: 38, currency: 'EUR' },
    outfitM: 12.4,
    quiet: 4,
  };
  await publishReview(server, neighbour, pitch, { stars: 4, text: own.entry, tip: own.tip, stay });
  const spam = await publishReview(server, blocked, pitch, { stars: 1, text: 'Zelte billig!' });
  await callApi(server, neighbour, 'POST', '/reports', {
    targetType: 'review',
    targetId: spam.id,
    category: 'spam',
    reason: 'Werbung',
  });
  await callApi(server, account, 'PUT', `/me/blocks/${blocked.user.id}`);

  const hidden = await publishPitch(server, account, { name: 'Wiese am Hof', lat: 47, lon: 9 });
  const decision = { targetType: 'pitch', targetId: hidden.id, action: 'hide', note: 'Privat.' };
  await callApi(server, account, 'POST', '/moderation/decisions', decision);

  const tripId = randomUUID();
  await pushRecords(server, account, privateRecords(pitch, tripId));
  const { digest } = await callApi(server, account, 'GET', `/trips/${tripId}/share`);
  await callApi(server, account, 'POST', `/trips/${tripId}/share`, { digest });
  return account;
}
