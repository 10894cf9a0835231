import { type Bounds, boundsCentre } from '@caravan/rules';
import type { PitchSort, Position } from '@caravan/schema';
import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { usePitchWords } from '@/hooks/usePitchWords';
import { usePreference } from '@/hooks/usePreference';
import { filterChoiceSchema, filtersOf, noFilters } from '../filters';
import { type Scope, scopeAround, scopeWithin, searchOf } from '../scope';

const typingPauseMs = 250;

/** What the user asks for: where, which name, which filters, in what order. */
export function usePitchQuery(user: Position | null, mapBounds: Bounds | undefined) {
  const { outfitM } = usePitchWords();
  const [choice = noFilters, setChoice] = usePreference('pitchFilters', filterChoiceSchema);
  const [sort, setSort] = useState<PitchSort>('distance');
  const [savedOnly, setSavedOnly] = useState(false);
  const [text, setText] = useState('');
  const [q, setQ] = useState('');
  const [scope, setScope] = useState<Scope | null>(user && scopeAround(user, true));

  // A name is looked for everywhere. Once it is cleared, the list is about what the map shows.
  const takeName = useLatestCallback((name: string) => {
    if (name === q) return;
    setQ(name);
    if (!mapBounds) return;
    if (name === '') setScope(scopeWithin(mapBounds, user));
    else if (q === '' || scope?.bounds)
      setScope(scopeAround(user ?? boundsCentre(mapBounds), user !== null));
  });
  useEffect(() => {
    const timer = setTimeout(() => takeName(text.trim()), typingPauseMs);
    return () => clearTimeout(timer);
  }, [text, takeName]);

  // A chip lights up first; list and markers follow.
  const applied = useDeferredValue(choice);
  const filters = useMemo(() => filtersOf(applied, q, outfitM), [applied, q, outfitM]);
  const search = useMemo(() => {
    if (!scope) return null;
    return savedOnly ? { ...filters, ...scope.origin, sort } : searchOf(scope, filters, sort);
  }, [scope, filters, sort, savedOnly]);

  return useMemo(
    () => ({
      text,
      setText,
      choice,
      setChoice,
      sort,
      setSort,
      savedOnly,
      setSavedOnly,
      scope,
      setScope,
      filters,
      search,
    }),
    [text, choice, setChoice, sort, savedOnly, scope, filters, search],
  );
}

export type PitchQuery = Omit<ReturnType<typeof usePitchQuery>, 'setSavedOnly'> & {
  setSavedOnly: (isOn: boolean) => void;
};
