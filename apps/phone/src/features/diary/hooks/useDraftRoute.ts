import type { PackedPoints } from '@caravan/rules';
import { routePartSchema } from '@caravan/schema';
import { useState } from 'react';
import { useStore } from 'react-redux';
import { decodeJson } from '@/services/storage/decodeJson';
import { useAppDispatch, type RootState } from '@/store';
import { setPreference } from '@/store/preferences';
import { draftName } from './useEntryDraft';

const packedSchema = routePartSchema.omit({ entryId: true });
const nameOf = (id: string, index: number) => `${draftName(id)}/part/${index}`;

function keptParts({ preferences }: RootState, id: string): PackedPoints[] {
  const kept: PackedPoints[] = [];
  for (;;) {
    const part = decodeJson(preferences[nameOf(id, kept.length)], packedSchema);
    if (!part) return kept;
    kept.push(part);
  }
}

/** A draft's imported parts, each under a key of its own: Android cannot read a value over 2 MB. */
export function useDraftRoute(id: string): [PackedPoints[], (parts: PackedPoints[]) => void] {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const [parts, setParts] = useState(() => keptParts(store.getState(), id));
  return [
    parts,
    (next) => {
      for (let index = 0; index < Math.max(parts.length, next.length); index++)
        if (next[index] !== parts[index]) dispatch(setPreference(nameOf(id, index), next[index]));
      setParts(next);
    },
  ];
}
