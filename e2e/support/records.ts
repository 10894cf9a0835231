import { randomUUID } from 'node:crypto';
import { callApi } from './fixtures';

/** Stores `{ type, data, id? }` records as another device would, and returns their ids. */
export async function seedRecords(server, account, records) {
  const updatedAt = new Date().toISOString();
  const stamped = records.map((record) => ({ id: randomUUID(), updatedAt, ...record }));
  for (let start = 0; start < stamped.length; start += 500) {
    const { results } = await callApi(server, account, 'POST', '/sync/push', {
      deviceId: 'seed',
      records: stamped.slice(start, start + 500),
    });
    const refused = results.find(({ status }) => status === 'refused');
    if (refused) throw new Error(`A ${refused.type} was refused: ${refused.message}`);
  }
  return stamped.map(({ id }) => id);
}

/** The data of the account's live records of one type, as the server holds them. */
export async function recordsOnServer(server, account, type) {
  const { records } = await callApi(server, account, 'GET', '/sync/pull');
  return records
    .filter((record) => record.type === type && !record.deleted)
    .map(({ data }) => data);
}

export const plainCaravan = (fields = {}) => ({
  type: 'caravan',
  data: {
    name: 'Family van',
    zones: [3000, 1000, 1000, 0, 0, -1500, -1500].map((xMm, index) => ({
      code: `Z${index + 1}`,
      label: '',
      xMm,
      yMm: index === 0 ? 0 : index % 2 ? 550 : -550,
      polygon: [],
    })),
    emptyMassKg: 1200,
    gvmKg: 1500,
    axleToCouplingMm: 4000,
    emptyTongueKg: 60,
    carMaxTongueKg: 75,
    couplingMaxTongueKg: 100,
    lengthMm: 5500,
    widthMm: 2300,
    ...fields,
  },
});
