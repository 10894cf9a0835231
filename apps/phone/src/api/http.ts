import axios from 'axios';
import { buildSettings } from '@/buildSettings';
import { currentLanguage, i18n } from '@/i18n';

let bearerToken: string | undefined;

export function setBearerToken(token: string | undefined): void {
  bearerToken = token;
}

/** For the system's image loader, which makes its own requests. */
export const bearerHeader = () => ({ Authorization: `Bearer ${bearerToken ?? ''}` });

/** The one way to the server. */
export const http = axios.create({ baseURL: buildSettings.serverUrl, timeout: 20_000 });

http.interceptors.request.use(
  (request) => {
    if (bearerToken) request.headers.Authorization = `Bearer ${bearerToken}`;
    request.headers['Accept-Language'] = currentLanguage();
    return request;
  },
  null,
  // So that a request carries the token of the account that made it.
  { synchronous: true },
);

// A Wi-Fi sign-in page says 200 to anything. The server's replies are JSON, a photo or empty.
http.interceptors.response.use((reply) => {
  if (typeof reply.data === 'string' && reply.data !== '') throw new Error('Not our server');
  return reply;
});

export interface Failure {
  /** Undefined when no reply came. */
  status: number | undefined;
  message: string;
}

function isFailure(error: unknown): error is Failure {
  return error instanceof Object && !(error instanceof Error) && 'status' in error;
}

/** What to tell the user about a failed request, whether axios or a community query made it. */
export function failureOf(error: unknown): Failure {
  if (isFailure(error)) return error;
  const reply = axios.isAxiosError<{ message?: unknown } | null>(error)
    ? error.response
    : undefined;
  if (!reply) return { status: undefined, message: i18n.t('common.unreachable') };
  // A proxy's error page has no message of ours.
  const message = reply.data?.message;
  return {
    status: reply.status,
    message: typeof message === 'string' ? message : i18n.t('common.serverTrouble'),
  };
}
