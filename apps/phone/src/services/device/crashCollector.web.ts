import { http } from '@/api/http';

/** The preview ships ready built, so the server that serves it names the collector. */
export async function collectorDsn(): Promise<string | undefined> {
  return (await http.get<{ sentryDsn?: string }>('/app/diagnostics.json')).data.sentryDsn;
}
