import { type Bounds, boundsContain, boundsShowing, lineOfWay } from '@caravan/rules';
import type { Pitch } from '@caravan/schema';
import { useEffect, useMemo, useRef, useState } from 'react';
import { z } from 'zod';
import type { MapHandle, MapView } from '@/components/map/PlaceMap';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { usePitch } from '@/hooks/usePitchCache';
import { usePosition } from '@/hooks/usePosition';
import { usePreference } from '@/hooks/usePreference';
import { type Landmark, placesToShow } from '../scope';
import { useByValue } from './useByValue';
import { useHasWaited } from './useHasWaited';
import { type PitchQuery, usePitchQuery } from './usePitchQuery';
import { usePitchResults } from './usePitchResults';

const edge = z.number();
const lastAreaSchema = z.object({ south: edge, west: edge, north: edge, east: edge });

const leastRadiusKm = 1.5;
/** A quick first answer saves drawing and searching an area that the map would leave at once. */
const firstAnswerMs = 500;

/** Keeps the map and the list in step. */
export function usePitchFinder(isMapCovered: boolean) {
  const map = useRef<MapHandle>(null);
  const place = usePosition();
  const [lastArea, setLastArea] = usePreference('pitchArea', lastAreaSchema);
  const [lastView, setView] = useState<MapView | null>(null);
  const view = useByValue(lastView);
  const [hasStrayed, setStrayed] = useState(false);
  const [selection, select] = useState<{ id: string; onTop: boolean; searchKey: string }>();
  const query = usePitchQuery(place.position, view?.bounds);
  const results = usePitchResults(query, view?.bounds, isMapCovered);
  const { scope, search, filters, savedOnly, way } = query;

  const searchWithin = (bounds: Bounds) => {
    query.setTarget({ kind: 'area', bounds });
    setStrayed(false);
  };

  const searchesOnSettle = useRef(false);
  const onSettle = useLatestCallback((settled: MapView) => {
    setView(settled);
    setLastArea(settled.bounds);
    if (searchesOnSettle.current) searchWithin(settled.bounds);
    else if (settled.byUser) {
      setStrayed(true);
      // Whoever moves the map stops it following them.
      if (scope && query.target.kind === 'user')
        query.setTarget(
          scope.bounds
            ? { kind: 'area', bounds: scope.bounds }
            : { kind: 'around', position: scope.origin },
        );
    }
    searchesOnSettle.current = false;
  });

  /** Moves the map, and lists what it then shows. */
  const goTo = useLatestCallback((bounds: Bounds) => {
    searchesOnSettle.current = true;
    map.current?.show(bounds);
  });

  const followsResults = scope !== null && (!scope.bounds || savedOnly);
  const around = followsResults
    ? savedOnly
      ? results.pitches
      : (way?.stops ?? placesToShow(results.pitches, scope, Boolean(filters.q)))
    : [];
  const resultBounds = useByValue(boundsShowing(around, leastRadiusKm));
  const isOpening = !view && !results.isCurrent && place.problem === null;
  const isOverdue = useHasWaited(firstAnswerMs, isOpening);
  const firstArea = isOpening && !isOverdue ? null : (resultBounds ?? lastArea);

  const [looks, setLooks] = useState(0);
  const searchKey = JSON.stringify([search, savedOnly, looks]);
  if (selection && selection.searchKey !== searchKey) select(undefined);

  const unfilteredKey = JSON.stringify([scope, query.sort, filters.q, way, savedOnly, looks]);
  const shownUnfiltered = useRef<string>(null);
  const showResults = useLatestCallback(() => {
    const isRefined = shownUnfiltered.current === unfilteredKey;
    shownUnfiltered.current = unfilteredKey;
    if (!followsResults) return;
    setStrayed(false);
    // A filter leaves the map where it is, as long as the first result is on it.
    const [first] = results.pitches;
    if (isRefined && (!first || (view && boundsContain(view.bounds, first)))) return;
    if (resultBounds) map.current?.show(resultBounds);
  });
  // A quick answer can be there before the map is.
  const answered = results.isCurrent && view ? searchKey : null;
  // Once for each search: a signal that comes and goes must not move the map.
  const shown = useRef<string>(null);
  useEffect(() => {
    if (answered === null || answered === shown.current) return;
    shown.current = answered;
    showResults();
  }, [answered, showResults]);

  const lookAt = useLatestCallback((landmark: Landmark | null) => {
    searchesOnSettle.current = false;
    query.lookAt(landmark);
    setLooks(looks + 1);
    setStrayed(false);
    if (landmark?.bounds) map.current?.show(landmark.bounds);
  });
  // Whoever has moved the map and then filters means the area in view.
  const changeChoice: PitchQuery['changeChoice'] = useLatestCallback((change) => {
    query.setChoice({ ...query.choice, ...change });
    if (hasStrayed && view && !savedOnly) searchWithin(view.bounds);
  });
  const setSavedOnly = useLatestCallback((isOn: boolean) => {
    query.setSavedOnly(isOn);
    if (!isOn && scope?.bounds) map.current?.show(scope.bounds);
  });

  // A marker may stand for a pitch that the list has not reached.
  const isIt = ({ id }: Pitch) => id === selection?.id;
  const listed = selection && (results.pitches.find(isIt) ?? results.cached?.find(isIt));
  const fetched = usePitch(selection?.onTop && !listed ? selection.id : undefined).pitch;
  const selected = listed ?? fetched ?? undefined;
  const onTop = selection?.onTop ? selected : undefined;

  const searchThisArea = useLatestCallback(() => view && searchWithin(view.bounds));
  const selectMarker = useLatestCallback((id: string | undefined) =>
    select(id === undefined ? undefined : { id, onTop: true, searchKey }),
  );
  const route = useMemo(() => (way ? lineOfWay(way.stops) : undefined), [way]);
  const { pitches } = results;
  const rows = useMemo(
    () => (onTop ? [onTop, ...pitches.filter(({ id }) => id !== onTop.id)] : pitches),
    [onTop, pitches],
  );

  return {
    /** Each of these keeps its identity while the list loads more, so the map is not drawn again. */
    mapProps: {
      map,
      view,
      start: view?.bounds ?? firstArea,
      place,
      route,
      found: results.markers,
      selected,
      offersAreaSearch: hasStrayed && !savedOnly,
      onSettle,
      goTo,
      lookAt,
      searchThisArea,
      selectMarker,
    },
    view,
    place,
    query: { ...query, lookAt, changeChoice, setSavedOnly },
    results,
    rows,
    selected,
    /** Changes when the list should go back to its top. */
    listKey: searchKey + (onTop?.id ?? ''),
    searchWider: () => {
      searchesOnSettle.current = true;
      map.current?.zoomBy(-2);
    },
    goTo,
    selectRow: (pitch: Pitch) => {
      // A list of what the map shows must not change as the map moves to the pitch.
      if (scope?.bounds && query.target.kind === 'user') searchWithin(scope.bounds);
      if (pitch.id !== selection?.id) select({ id: pitch.id, onTop: false, searchKey });
      if (view && !boundsContain(view.bounds, pitch)) map.current?.centreOn(pitch);
    },
  };
}

export type PitchFinder = ReturnType<typeof usePitchFinder>;
