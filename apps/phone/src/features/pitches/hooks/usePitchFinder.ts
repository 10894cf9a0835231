import { type Bounds, boundsContain, boundsShowing } from '@caravan/rules';
import type { Pitch } from '@caravan/schema';
import { useEffect, useMemo, useRef, useState } from 'react';
import { z } from 'zod';
import type { MapHandle, MapView } from '@/components/map/PlaceMap';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { usePitch } from '@/hooks/usePitchCache';
import { usePosition } from '@/hooks/usePosition';
import { usePreference } from '@/hooks/usePreference';
import { placesToShow, scopeAround, scopeWithin } from '../scope';
import { usePitchQuery } from './usePitchQuery';
import { usePitchResults } from './usePitchResults';

const edge = z.number();
const lastAreaSchema = z.object({ south: edge, west: edge, north: edge, east: edge });

const leastRadiusKm = 1.5;

/** Keeps the map and the list in step. */
export function usePitchFinder() {
  const map = useRef<MapHandle>(null);
  const place = usePosition();
  const user = place.position;
  const [lastArea, setLastArea] = usePreference('pitchArea', lastAreaSchema);
  const [view, setView] = useState<MapView>();
  const [hasStrayed, setStrayed] = useState(false);
  const [selection, select] = useState<{ id: string; onTop: boolean }>();
  const query = usePitchQuery(user, view?.bounds);
  const results = usePitchResults(query, view?.bounds);
  const { scope, search, filters, savedOnly } = query;

  const searchWithin = (bounds: Bounds) => {
    query.setScope(scopeWithin(bounds, user));
    setStrayed(false);
  };

  const searchesOnSettle = useRef(scope === null);
  const isSteered = useRef(false);
  const onSettle = useLatestCallback((settled: MapView) => {
    setView(settled);
    setLastArea(settled.bounds);
    if (settled.byUser) isSteered.current = true;
    if (searchesOnSettle.current) searchWithin(settled.bounds);
    else if (settled.byUser) setStrayed(true);
    searchesOnSettle.current = false;
  });

  /** Moves the map, and lists what it then shows. */
  const goTo = useLatestCallback((bounds: Bounds) => {
    isSteered.current = true;
    searchesOnSettle.current = true;
    map.current?.show(bounds);
  });

  const searchNear = useLatestCallback((position: NonNullable<typeof user>) => {
    isSteered.current = true;
    searchesOnSettle.current = false;
    query.setScope(scopeAround(position, true));
  });
  // The first fix may take a while. It does not pull the map from under someone already using it.
  const isTyping = query.text !== '';
  useEffect(() => {
    if (user && !isSteered.current && !isTyping) searchNear(user);
  }, [user, isTyping, searchNear]);

  const followResults = useLatestCallback(() => {
    select(undefined);
    if (!scope || (scope.bounds && !savedOnly)) return;
    const places = savedOnly
      ? results.pitches
      : placesToShow(results.pitches, scope, Boolean(filters.q));
    const bounds = boundsShowing(places, leastRadiusKm);
    if (bounds) map.current?.show(bounds);
    setStrayed(false);
  });
  // A quick answer can be there before the map is.
  const answered = results.isCurrent && view ? search : null;
  // Once for each search: a signal that comes and goes must not move the map.
  const followed = useRef<typeof search>(null);
  useEffect(() => {
    if (!answered || answered === followed.current) return;
    followed.current = answered;
    followResults();
  }, [answered, followResults]);

  // Whoever has moved the map and then filters means the area in view.
  const setChoice: typeof query.setChoice = useLatestCallback((choice) => {
    query.setChoice(choice);
    if (hasStrayed && view && !savedOnly) searchWithin(view.bounds);
  });
  const setSavedOnly = useLatestCallback((isOn: boolean) => {
    query.setSavedOnly(isOn);
    if (!isOn && scope?.bounds) goTo(scope.bounds);
  });
  const steeredQuery = useMemo(
    () => ({ ...query, setChoice, setSavedOnly }),
    [query, setChoice, setSavedOnly],
  );

  // A marker may stand for a pitch that the list has not reached.
  const isIt = ({ id }: Pitch) => id === selection?.id;
  const listed = results.pitches.find(isIt) ?? results.cached?.find(isIt);
  const fetched = usePitch(selection?.onTop && !listed ? selection.id : undefined).pitch;
  const selected = listed ?? fetched ?? undefined;
  const onTop = selection?.onTop ? selected : undefined;
  const rows = useMemo(
    () =>
      onTop ? [onTop, ...results.pitches.filter(({ id }) => id !== onTop.id)] : results.pitches,
    [onTop, results.pitches],
  );

  const searchThisArea = useLatestCallback(() => view && searchWithin(view.bounds));
  const selectMarker = useLatestCallback((id: string | undefined) =>
    select(id === undefined ? undefined : { id, onTop: true }),
  );

  return {
    /** Each of these keeps its identity while the list loads more, so the map is not drawn again. */
    mapProps: {
      map,
      view,
      start: lastArea,
      place,
      found: results.markers,
      selected,
      offersAreaSearch: hasStrayed && !savedOnly,
      onSettle,
      goTo,
      searchNear,
      searchThisArea,
      selectMarker,
    },
    view,
    place,
    query: steeredQuery,
    results,
    rows,
    selected,
    /** Changes when the list should go back to its top. */
    listKey: JSON.stringify([search, savedOnly, onTop?.id]),
    searchWider: () => {
      searchesOnSettle.current = true;
      map.current?.zoomBy(-2);
    },
    goTo,
    selectRow: (pitch: Pitch) => {
      if (pitch.id !== selection?.id) select({ id: pitch.id, onTop: false });
      if (view && !boundsContain(view.bounds, pitch)) map.current?.centreOn(pitch);
    },
  };
}

export type PitchFinder = ReturnType<typeof usePitchFinder>;
