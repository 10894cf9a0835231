import { callApi } from './fixtures';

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
