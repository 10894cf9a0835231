import type { ErrorEvent, StackFrame } from '@sentry/react-native';

/** Takes out addresses, ids and tokens, and rounds whatever could be a coordinate to about 1 km. */
export function scrubText(text: string): string {
  return text
    .slice(0, 1000)
    .replace(/[^\s@"'=:]+(@|%40)[^\s@"']+/g, '[address]')
    .replace(/[\w-]{32,}/g, '[id]')
    .replace(/\d+\.\d{3,}/g, (number) => Number(number).toFixed(2))
    .replace(/(?<![\d.])\d+,\d{3,}(?![\d.])/g, (number) =>
      Number(number.replace(',', '.')).toFixed(2),
    );
}

/** An install's folder is named by an id, and a page's address may hold a query. */
const scrubFrame = ({
  filename,
  function: name,
  lineno,
  colno,
  in_app,
}: StackFrame): StackFrame => ({
  filename: filename
    ?.replace(/[?#].*/, '')
    .split('/')
    .pop(),
  function: name,
  lineno,
  colno,
  in_app,
});

/** Builds the report from a list of what may leave, so that nothing the SDK adds slips through. */
export function scrubEvent(event: ErrorEvent): ErrorEvent {
  const { event_id, timestamp, level, platform, release, environment, sdk, tags, exception } =
    event;
  return {
    ...{ type: undefined, event_id, timestamp, level, platform, release, environment, sdk },
    tags: { system: tags?.system },
    exception: {
      values: exception?.values?.map(({ type, value, mechanism, stacktrace }) => ({
        type,
        value: value && scrubText(value),
        mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
        stacktrace: stacktrace && { frames: stacktrace.frames?.map(scrubFrame) },
      })),
    },
  };
}
