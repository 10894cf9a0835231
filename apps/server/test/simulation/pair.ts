import { useTestServer } from '../harness';
import { pull } from '../sync-records';
import { Device } from './device';

export let api, phone, tablet, line;

/** Gives each test a new account on two devices. The tablet's edits are the later ones. */
export function useTwoDevices() {
  const server = useTestServer();
  const network = {
    idle: () => undefined,
    async carry(_device, kind, request) {
      if (kind === 'pull') return line.onServer(() => pull(api, request));
      if (line.failsPushes) throw new Error('No signal');
      const reply = await line.onServer(() => api.post('/sync/push').send(request).expect(200));
      if (line.losesReplies) throw new Error('No signal');
      return reply.body;
    },
  };
  beforeEach(async () => {
    ({ api } = await server.signIn());
    line = { failsPushes: false, losesReplies: false, onServer: (work) => work() };
    [phone, tablet] = [new Device('phone', -60_000, network), new Device('tablet', 0, network)];
    await phone.start();
    await tablet.start();
  });
}

export const dataOn = (device, { type, id }) => device.records.get(type, id).data;
export const allOn = (device, wanted) =>
  device.records.all().flatMap(({ type, data }) => (type === wanted && data) || []);
export const entitiesOn = (device, wanted) =>
  device.records
    .all()
    .flatMap(({ type, id, data }) => (type === wanted && data ? { ...data, id } : []));
export const change = (device, record, fields) =>
  device.edit([{ ...record, data: fields && { ...dataOn(device, record), ...fields } }]);
export const told = (device = phone) => allOn(device, 'mergeNote');

export async function syncInTurn(first = phone) {
  const second = first === phone ? tablet : phone;
  for (const device of [first, second, first]) await device.sync();
}

export async function share(...records) {
  await phone.edit(records);
  await syncInTurn();
}
