import { randomUUID } from 'node:crypto';
import { zoneCodes } from '@caravan/schema';

/** A stamp on a fixed day in the past. */
export const at = (minute) => new Date(Date.UTC(2026, 5, 1, 0, minute)).toISOString();

export const record = (type, data) => ({
  type,
  id: randomUUID(),
  updatedAt: at(0),
  deleted: false,
  data,
});

export const caravan = (name = 'Hobby') =>
  record('caravan', {
    name,
    zones: zoneCodes.map((code) => ({ code, label: '', xMm: 0, yMm: 0, polygon: [] })),
    emptyMassKg: 1200,
    gvmKg: 1500,
    axleToCouplingMm: 4000,
    emptyTongueKg: 60,
    carMaxTongueKg: 75,
    couplingMaxTongueKg: 100,
    lengthMm: 5000,
    widthMm: 2300,
  });
export const plan = (parent) => record('loadPlan', { caravanId: parent.id, name: 'Summer' });
export const item = (parent, name = 'Awning') =>
  record('loadItem', { planId: parent.id, zone: 'Z4', name, massKg: 32, qty: 1 });
export const fitting = (parent, kind, massKg, spot) =>
  record('fitting', { caravanId: parent.id, kind, name: kind, massKg, spot });
export const weighing = (parent, tongueKg) =>
  record('weighing', {
    ...{ caravanId: parent.id, date: '2026-06-01', tongueKg },
    load: { zoneKg: {}, fittings: [], carId: null, carLoadKg: 75 },
  });
export const stay = (list) =>
  record('plannedStay', {
    listId: list.id,
    pitchId: randomUUID(),
    name: 'Ty Nadan',
    lat: 47.9,
    lon: -3.5,
  });
export const trip = (title = 'Brittany') =>
  record('trip', { title, startDate: '2026-06-01', endDate: null });
export const entry = (parent, text = 'Rain', photoKeys = []) =>
  record('diaryEntry', { tripId: parent.id, date: '2026-06-02', text, photoKeys });

export const edited = (from, minute, data) => ({
  ...from,
  updatedAt: at(minute),
  data: { ...from.data, ...data },
});
export const deleted = (from, minute) => ({
  ...from,
  updatedAt: at(minute),
  deleted: true,
  data: null,
});

export async function push(api, deviceId, ...records) {
  return (await api.post('/sync/push').send({ deviceId, records }).expect(200)).body.results;
}

export async function pull(api, since?) {
  return (await api.get('/sync/pull').query({ since }).expect(200)).body;
}

export async function liveRecords(api, type?) {
  const { records } = await pull(api);
  return records.filter((held) => !held.deleted && (!type || held.type === type));
}
