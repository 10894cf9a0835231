import { useState } from 'react';
import { failureOf, type Failure } from '@/api/http';

/** Tracks one call to the server, for a button's busy state and an error beside it. */
export function useRequest(): {
  busy: boolean;
  failure: Failure | undefined;
  run: (call: () => Promise<unknown>) => Promise<void>;
} {
  const [state, setState] = useState<{ busy: boolean; failure: Failure | undefined }>({
    busy: false,
    failure: undefined,
  });
  async function run(call: () => Promise<unknown>) {
    setState({ busy: true, failure: undefined });
    const failure = await call().then(() => undefined, failureOf);
    setState({ busy: false, failure });
  }
  return { ...state, run };
}
