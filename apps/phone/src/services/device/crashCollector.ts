import { buildSettings } from '@/buildSettings';

export const collectorDsn = (): Promise<string | undefined> =>
  Promise.resolve(buildSettings.sentryDsn);
