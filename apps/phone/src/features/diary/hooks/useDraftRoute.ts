import type { PackedPoints } from '@caravan/rules';
import { routePartSchema } from '@caravan/schema';
import { useState } from 'react';
import { decodeJson } from '@/services/storage/decodeJson';
import { useAppDispatch, useAppSelector } from '@/store';
import { setPreference } from '@/store/preferences';

const packedSchema = routePartSchema.omit({ entryId: true });

/** A draft's imported parts, each under a key of its own: Android cannot read a value over 2 MB. */
export function useDraftRoute(id: string): [PackedPoints[], (parts: PackedPoints[]) => void] {
  const dispatch = useAppDispatch();
  const preferences = useAppSelector((state) => state.preferences);
  const nameOf = (index: number) => `diaryDraft/${id}/part/${index}`;
  const [parts, setParts] = useState(() => {
    const kept: PackedPoints[] = [];
    for (;;) {
      const part = decodeJson(preferences[nameOf(kept.length)], packedSchema);
      if (!part) return kept;
      kept.push(part);
    }
  });
  return [
    parts,
    (next) => {
      for (let index = 0; index < Math.max(parts.length, next.length); index++)
        if (next[index] !== parts[index]) dispatch(setPreference(nameOf(index), next[index]));
      setParts(next);
    },
  ];
}
