import { findProgram } from './scratch';

/** Playwright launch options for the Chromium in CHROMIUM_PATH or on PATH. */
export function chromiumLaunchOptions(): { executablePath: string; args: string[] } {
  return {
    executablePath:
      process.env.CHROMIUM_PATH ?? findProgram(['chromium', 'chromium-browser', 'google-chrome']),
    args: [
      '--disable-quic',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
    ],
  };
}
