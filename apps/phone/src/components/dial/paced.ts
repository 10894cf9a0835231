import { startTransition, useEffect, useState } from 'react';
import { useLatestCallback } from '@/hooks/useLatestCallback';

const PACE_MS = 200;

export interface Paced<Value> {
  set: (value: Value) => void;
  get: () => Value;
  /** The value that may not have been shown yet. */
  latest: () => Value;
  subscribe: (onChange: () => void) => () => void;
}

/** A value that may change every frame, yet reaches React at most five times a second, or at `paceMs`. */
export function paced<Value>(initial: Value, paceMs = PACE_MS): Paced<Value> {
  const listeners = new Set<() => void>();
  let [latest, shown] = [initial, initial];
  let pause: ReturnType<typeof setTimeout> | undefined;

  function show() {
    pause = undefined;
    if (shown === latest) return;
    shown = latest;
    pause = setTimeout(show, paceMs);
    listeners.forEach((listener) => listener());
  }

  return {
    get: () => shown,
    latest: () => latest,
    set(value) {
      latest = value;
      if (pause === undefined) show();
    },
    subscribe(onChange) {
      listeners.add(onChange);
      return () => listeners.delete(onChange);
    },
  };
}

/** Renders again only when the picked part changes, and then in slices between frames. */
export function usePaced<Value, Part>(source: Paced<Value>, pick: (value: Value) => Part): Part {
  const read = useLatestCallback(() => pick(source.get()));
  const [part, setPart] = useState(read);
  useEffect(() => {
    const update = () => startTransition(() => setPart(read()));
    update();
    return source.subscribe(update);
  }, [source, read]);
  return part;
}
