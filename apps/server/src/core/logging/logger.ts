import { pino, type DestinationStream, type Logger } from 'pino';
import type { Config } from '../config/config';

/** The injection token for pino's `Logger`. */
export const LOGGER = Symbol('Logger');

/** An error without its text: those of the database and mail libraries quote users' data. */
function withoutText(error: unknown): object {
  if (typeof error !== 'object' || error === null) return { type: typeof error };
  const { name, code, message = '', stack = '', cause } = error as Partial<NodeJS.ErrnoException>;
  const frames = stack
    .replace(message, '')
    .split('\n')
    .filter((line) => line.startsWith('    at '));
  return {
    name,
    code,
    frames: frames.map((line) => line.trim()),
    cause: cause ? withoutText(cause) : undefined,
  };
}

export function createLogger(config: Config, destination?: DestinationStream): Logger {
  return pino({ level: config.LOG_LEVEL, serializers: { err: withoutText } }, destination);
}
