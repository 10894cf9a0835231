import type { PullReply, PushReply } from '@caravan/schema';
import type { AxiosRequestConfig } from 'axios';
import { z } from 'zod';
import { http } from '@/api/http';
import type { SyncServer } from './syncEngine';

/** A slow line may take minutes, but one on which nothing moves for this long is dead. */
const longestSilenceMs = 20_000;

// Enough to tell our server from a Wi-Fi sign-in page. The engine checks each record's data.
const pushReply = z.looseObject({ results: z.array(z.unknown()), cursor: z.string() });
const pullReply = z.looseObject({ records: z.array(z.unknown()), cursor: z.string() });

async function request<Reply>(config: AxiosRequestConfig, shape: z.ZodType, signal: AbortSignal) {
  const attempt = new AbortController();
  const abort = () => attempt.abort();
  let silence = setTimeout(abort, longestSilenceMs);
  const onProgress = () => {
    clearTimeout(silence);
    silence = setTimeout(abort, longestSilenceMs);
  };
  if (signal.aborted) abort();
  signal.addEventListener('abort', abort);
  try {
    const { data } = await http.request<Reply>({
      ...config,
      ...{ signal: attempt.signal, timeout: 0 },
      ...{ onUploadProgress: onProgress, onDownloadProgress: onProgress },
    });
    shape.parse(data);
    return data;
  } finally {
    clearTimeout(silence);
    signal.removeEventListener('abort', abort);
  }
}

/** Once the present signal aborts, no request leaves and no reply arrives. */
export function syncServer(presentSignal: () => AbortSignal): SyncServer {
  return {
    push: (data) =>
      request<PushReply>({ method: 'post', url: '/sync/push', data }, pushReply, presentSignal()),
    pull: (since) =>
      request<PullReply>({ url: '/sync/pull', params: { since } }, pullReply, presentSignal()),
  };
}
