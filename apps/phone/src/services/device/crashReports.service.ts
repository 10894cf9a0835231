import { Platform } from 'react-native';
import { collectorDsn } from './crashCollector';
import { scrubEvent } from './crashScrubber';

// Of the SDK's defaults, only those that catch and describe errors. The rest record the user.
const wantedIntegrations = [
  'ReactNativeErrorHandlers',
  'GlobalHandlers',
  'InboundFilters',
  'Dedupe',
  'SdkInfo',
  'RewriteFrames',
];

let capture: ((error: unknown) => void) | undefined;

/** Without a DSN the SDK is not even loaded. */
export async function startCrashReports(): Promise<void> {
  const dsn = await collectorDsn();
  if (!dsn) return;
  const { init, captureException } = await import('@sentry/react-native');
  init({
    dsn,
    // Native reports carry an installation id and bypass `beforeSend`.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendDefaultPii: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    integrations: (defaults) => defaults.filter(({ name }) => wantedIntegrations.includes(name)),
    initialScope: { tags: { system: `${Platform.OS} ${String(Platform.Version)}` } },
    beforeSend: scrubEvent,
  });
  capture = captureException;
}

/** For errors that the app catches and survives. */
export function reportCrash(error: unknown): void {
  capture?.(error);
}
