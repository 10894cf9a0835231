import { type Bounds, boundsContain, boundsShowing, lineOfWay } from '@caravan/rules';
import type { Pitch } from '@caravan/schema';
import { useEffect, useRef, useState } from 'react';
import { z } from 'zod';
import type { MapHandle, MapView } from '@/components/map/PlaceMap';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { usePitch } from '@/hooks/usePitchCache';
import { usePosition } from '@/hooks/usePosition';
import { usePreference } from '@/hooks/usePreference';
import { type Landmark, placesToShow } from '../scope';
import { type PitchQuery, usePitchQuery } from './usePitchQuery';
import { usePitchResults } from './usePitchResults';

const edge = z.number();
const lastAreaSchema = z.object({ south: edge, west: edge, north: edge, east: edge });

const leastRadiusKm = 1.5;

/** Keeps the map and the list in step. */
export function usePitchFinder() {
  const map = useRef<MapHandle>(null);
  const place = usePosition();
  const [lastArea, setLastArea] = usePreference('pitchArea', lastAreaSchema);
  const [view, setView] = useState<MapView>();
  const [hasStrayed, setStrayed] = useState(false);
  const [selection, select] = useState<{ id: string; onTop: boolean }>();
  const query = usePitchQuery(place.position, view?.bounds);
  const results = usePitchResults(query, view?.bounds);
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

  const showResults = useLatestCallback(() => {
    select(undefined);
    if (!scope || (scope.bounds && !savedOnly)) return;
    const places = savedOnly
      ? results.pitches
      : (way?.stops ?? placesToShow(results.pitches, scope, Boolean(filters.q)));
    const bounds = boundsShowing(places, leastRadiusKm);
    if (bounds) map.current?.show(bounds);
    setStrayed(false);
  });
  // Once for each search: a signal that comes and goes must not move the map.
  const [looks, setLooks] = useState(0);
  const searchKey = JSON.stringify([search, savedOnly, looks]);
  // A quick answer can be there before the map is.
  const answered = results.isCurrent && view ? searchKey : null;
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
  const setChoice: PitchQuery['setChoice'] = useLatestCallback((choice) => {
    query.setChoice(choice);
    if (hasStrayed && view && !savedOnly) searchWithin(view.bounds);
  });
  const setSavedOnly = useLatestCallback((isOn: boolean) => {
    query.setSavedOnly(isOn);
    if (!isOn && scope?.bounds) map.current?.show(scope.bounds);
  });

  // A marker may stand for a pitch that the list has not reached.
  const isIt = ({ id }: Pitch) => id === selection?.id;
  const listed = results.pitches.find(isIt) ?? results.cached?.find(isIt);
  const fetched = usePitch(selection?.onTop && !listed ? selection.id : undefined).pitch;
  const selected = listed ?? fetched ?? undefined;
  const onTop = selection?.onTop ? selected : undefined;

  const searchThisArea = useLatestCallback(() => view && searchWithin(view.bounds));
  const selectMarker = useLatestCallback((id: string | undefined) =>
    select(id === undefined ? undefined : { id, onTop: true }),
  );
  const route = way ? lineOfWay(way.stops) : undefined;

  return {
    /** Each of these keeps its identity while the list loads more, so the map is not drawn again. */
    mapProps: {
      map,
      view,
      start: lastArea,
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
    query: { ...query, lookAt, setChoice, setSavedOnly },
    results,
    rows: onTop ? [onTop, ...results.pitches.filter(({ id }) => id !== onTop.id)] : results.pitches,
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
      if (pitch.id !== selection?.id) select({ id: pitch.id, onTop: false });
      if (view && !boundsContain(view.bounds, pitch)) map.current?.centreOn(pitch);
    },
  };
}

export type PitchFinder = ReturnType<typeof usePitchFinder>;
