import { randomUUID } from 'node:crypto';
import type { ServerProcess, SignedIn } from './server-process';

const batchSize = 500;

interface PushReply {
  results: { type: string; status: string; message?: string }[];
}

/** Stores `{ type, data, id? }` records as another device would, and returns their ids. */
export async function pushRecords(
  server: Pick<ServerProcess, 'url'>,
  account: Pick<SignedIn, 'token'>,
  records: readonly object[],
): Promise<string[]> {
  const updatedAt = new Date().toISOString();
  const stamped = records.map((record) => ({ id: randomUUID(), updatedAt, ...record }));
  for (let start = 0; start < stamped.length; start += batchSize) {
    const reply = await fetch(`${server.url}/sync/push`, {
      method: 'POST',
      headers: { authorization: `Bearer ${account.token}`, 'content-type': 'application/json' },
      body: JSON.stringify({ deviceId: 'seed', records: stamped.slice(start, start + batchSize) }),
    });
    if (!reply.ok) throw new Error(`/sync/push: ${await reply.text()}`);
    const { results } = (await reply.json()) as PushReply;
    const refused = results.find(({ status }) => status === 'refused');
    if (refused) throw new Error(`A ${refused.type} was refused: ${String(refused.message)}`);
  }
  return stamped.map(({ id }) => id);
}
