import { Platform } from 'react-native';

declare const process: { env: Partial<Record<string, string>> };

/** Fixed when the app is bundled, from the variables in build-settings.js. */
export const buildSettings = {
  // The preview talks to the server that serves it; a debug build to `npm start` on the computer.
  serverUrl: Platform.OS === 'web' ? '' : process.env.CARAVAN_SERVER_URL || 'http://localhost:3000',
  // Android's map crashes without a key. Apple's needs none.
  mapsAvailable:
    Platform.OS === 'ios' || (Platform.OS === 'android' && Boolean(process.env.CARAVAN_MAPS_KEY)),
  sentryDsn: process.env.CARAVAN_SENTRY_DSN || undefined,
};
