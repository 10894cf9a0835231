import { type Bounds, boundsCentre, distanceKm } from '@caravan/rules';
import { type PitchSearch, type PitchSort, type Position, searchLimits } from '@caravan/schema';
import { useState } from 'react';
import { usePitchWords } from '@/hooks/usePitchWords';
import { usePreference } from '@/hooks/usePreference';
import { useToday } from '@/hooks/useToday';
import { type FilterChoice, filterChoiceSchema, filtersOf, noFilters } from '../filters';
import {
  type Landmark,
  rounded,
  samePlaceKm,
  scopeOf,
  searchOf,
  type Target,
  targetOf,
  type Way,
} from '../scope';
import { useByValue } from './useByValue';
import { positionsIn, useTypingPause } from './useLandmarks';

/** A fix that has only wandered must not load the list anew under the user's thumb. */
function useSteady(position: Position | null): Position | null {
  const [steady, setSteady] = useState(position);
  const hasMoved =
    position && steady ? distanceKm(position, steady) >= samePlaceKm : position !== steady;
  if (hasMoved) setSteady(position);
  return hasMoved ? position : steady;
}

/** Last year's holiday must not go on hiding pitches. */
const withoutPastDates = (choice: FilterChoice, today: string): FilterChoice =>
  choice.dates && choice.dates.to < today ? { ...choice, dates: null } : choice;

/** Cut by characters, each of which may count twice towards the limit. */
const nameIn = (text: string) =>
  positionsIn(text).length > 0
    ? ''
    : Array.from(text)
        .slice(0, searchLimits.queryLength / 2)
        .join('');

/** What the user asks for: where, which name, which filters, in what order. */
export function usePitchQuery(fix: Position | null, mapBounds: Bounds | undefined) {
  const user = useSteady(fix);
  const { outfitM } = usePitchWords();
  const today = useToday();
  const [stored = noFilters, setChoice] = usePreference('pitchFilters', filterChoiceSchema);
  const [sort, setSort] = useState<PitchSort>('distance');
  const [savedOnly, setSavedOnly] = useState(false);
  const [target, setTarget] = useState<Target>({ kind: 'user' });
  const [way, setWay] = useState<Way | null>(null);
  const [text, setText] = useState('');
  // The text as it stood at the last pause. It is empty once it names the place that was chosen.
  const [typed, setTyped] = useState('');
  const [chosenText, setChosenText] = useState('');

  // A name is looked for everywhere. Once it is cleared, the list is about what the map shows.
  useTypingPause(text.trim(), (now) => {
    if (now === (chosenText || typed)) return;
    setTyped(now);
    setChosenText('');
    if (!mapBounds || way) return;
    if (now === '') setTarget({ kind: 'area', bounds: mapBounds });
    else if (typed === '' || target.kind === 'area')
      setTarget({ kind: 'around', position: user ?? boundsCentre(mapBounds) });
  });

  /** Starts afresh at a place, or with null wherever the user is. */
  const lookAt = (landmark: Landmark | null) => {
    setTarget(landmark ? targetOf(landmark) : { kind: 'user' });
    setWay(null);
    if (!landmark && chosenText === '') return;
    setText(landmark?.name ?? '');
    setChosenText(landmark?.name ?? '');
    setTyped('');
    setSavedOnly(false);
  };

  const travel = (next: Way | null) => {
    const [start] = next?.stops ?? [];
    setWay(next);
    if (start) {
      setTarget({ kind: 'around', position: start });
      setSort('distance');
      for (const clear of [setText, setTyped, setChosenText]) clear('');
    } else if (mapBounds) setTarget({ kind: 'area', bounds: mapBounds });
  };

  const choice = useByValue(withoutPastDates(stored, today));
  const filters = useByValue({
    ...filtersOf(choice, outfitM),
    q: nameIn(typed) || undefined,
    via: way?.stops.map(rounded),
    within: way?.withinKm,
  });
  const scope = useByValue(scopeOf(target, user, mapBounds));
  const search = useByValue<PitchSearch | null>(
    scope && (savedOnly ? { ...filters, ...scope.origin, sort } : searchOf(scope, filters, sort)),
  );

  return {
    text,
    setText,
    typed,
    choice,
    setChoice,
    sort,
    setSort,
    savedOnly,
    setSavedOnly,
    target,
    setTarget,
    lookAt,
    way,
    travel,
    scope,
    filters,
    search,
  };
}

export type PitchQuery = Omit<ReturnType<typeof usePitchQuery>, 'setSavedOnly' | 'setChoice'> & {
  changeChoice: (change: Partial<FilterChoice>) => void;
  setSavedOnly: (isOn: boolean) => void;
};
