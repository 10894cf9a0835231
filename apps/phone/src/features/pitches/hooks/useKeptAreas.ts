import { type Bounds, boundsCentre, formatCoordinates } from '@caravan/rules';
import { useEffect, useRef, useState } from 'react';
import { failureOf } from '@/api/http';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { cacheLimits } from '@/services/storage/pitchCache';
import { useAppDispatch } from '@/store';
import { readOnce } from '@/store/community/deviceApi';
import {
  areasApi,
  downloadArea,
  keepFirstPhotos,
  setArea,
  type KeptArea,
} from '@/store/community/keptAreas';
import { newId } from '@/store/records';
import { loadPlaces } from './useLandmarks';

type Keeping = { share: number } | { problem: string } | { done: string };

type Area = Pick<KeptArea, 'id' | 'name' | 'bounds'>;

/** The areas on the device. A download goes on while its sheet is closed. */
export function useKeptAreas() {
  const { t } = useTranslation();
  const { language } = useFormat();
  const dispatch = useAppDispatch();
  const { data: areas = [] } = areasApi.useKeptAreasQuery(undefined, readOnce);
  const [keeping, setKeeping] = useState<Keeping>();
  const download = useRef<AbortController>(null);
  useEffect(() => () => download.current?.abort(), []);

  async function fetchAndStore({ id, ...area }: Area, signal: AbortSignal): Promise<Keeping> {
    const pitches = await downloadArea(
      area.bounds,
      (share) => setKeeping({ share: share / 2 }),
      signal,
    );
    if (pitches.length === 0) return { problem: t('pitches.areas.noPitches') };
    const withPhotos = () =>
      dispatch(
        keepFirstPhotos(pitches, (share) => setKeeping({ share: (1 + share) / 2 }), signal),
      ).then(
        () => ({ done: t('pitches.areas.kept', { name: area.name }) }),
        () => ({ problem: t('pitch.areaWithoutPhotos') }),
      );
    return dispatch(setArea(id, { ...area, keptAt: new Date().toISOString() }, pitches)).then(
      withPhotos,
      () => ({ problem: t('pitches.areas.noRoom') }),
    );
  }

  async function update({ id, name, bounds }: Area) {
    const { signal } = (download.current = new AbortController());
    setKeeping({ share: 0 });
    try {
      setKeeping(await fetchAndStore({ id, name, bounds }, signal));
    } catch (error) {
      setKeeping(signal.aborted ? undefined : { problem: failureOf(error).message });
    }
  }

  async function keep(bounds: Bounds) {
    const same = areas.find((area) =>
      Object.entries(area.bounds).every(([side, at]) => bounds[side as keyof Bounds] === at),
    );
    if (same) return update(same);
    if (areas.length >= cacheLimits.areas)
      return setKeeping({ problem: t('pitches.areas.tooMany', { limit: cacheLimits.areas }) });
    setKeeping({ share: 0 });
    const town = await loadPlaces().then(
      ({ mainTownIn }) => mainTownIn(bounds)?.name,
      () => undefined,
    );
    const place = town ?? formatCoordinates(boundsCentre(bounds), language);
    return update({ id: newId(), name: t('pitches.areas.around', { place }), bounds });
  }

  const remove = (id: string) =>
    dispatch(setArea(id)).then(
      () => setKeeping(undefined),
      () => setKeeping({ problem: t('common.storage.openFailed') }),
    );

  return {
    areas,
    keeping,
    keep,
    update,
    remove,
    cancel: () => download.current?.abort(),
    /** Forgets how the last download ended. */
    dismiss: () => setKeeping((last) => (last && 'share' in last ? last : undefined)),
  };
}

export type KeptAreas = ReturnType<typeof useKeptAreas>;
