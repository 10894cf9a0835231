import type { PullReply, PushReply } from '@caravan/schema';
import { z } from 'zod';
import { http } from '@/api/http';
import type { SyncServer } from './syncEngine';

const timeout = 60_000;

// Enough to tell our server from a Wi-Fi sign-in page. The engine checks each record's data.
const pushReply = z.looseObject({ results: z.array(z.unknown()), cursor: z.string() });
const pullReply = z.looseObject({ records: z.array(z.unknown()), cursor: z.string() });

/** Once the signal aborts, no request leaves and no reply arrives. */
export function syncServer(signal: AbortSignal): SyncServer {
  return {
    async push(request) {
      const reply = await http.post<PushReply>('/sync/push', request, { signal, timeout });
      pushReply.parse(reply.data);
      return reply.data;
    },
    async pull(since) {
      const reply = await http.get<PullReply>('/sync/pull', { params: { since }, signal, timeout });
      pullReply.parse(reply.data);
      return reply.data;
    },
  };
}
