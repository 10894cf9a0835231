import {
  beginsAlike,
  dayOfTrack,
  gpxLimits,
  packRoute,
  readGpxFile,
  type GpxTrack,
} from '@caravan/rules';
import { useFormat } from '@/hooks/useFormat';
import { useRecords } from '@/hooks/useRecords';
import { useTranslation } from '@/hooks/useTranslation';
import { readPickedFile } from '@/services/device/pickedFile.service';
import { findIn } from '@/store/recordTable';
import type { EntryEditor } from './useEntryEditor';

/** Adds a picked file's track to the entry. Resolves to what the user should know, if anything. */
export function useGpxImport({ parts, addTrack }: Pick<EntryEditor, 'parts' | 'addTrack'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const storedParts = useRecords('routePart');
  const entries = useRecords('diaryEntry');

  function add(track: GpxTrack): string {
    const packed = packRoute(
      track.points.map((point, index) => (index === 0 ? { ...point, afterBreak: true } : point)),
    );
    const isSame = (part: (typeof parts)[number]) =>
      packed.slice(0, 1).some((first) => beginsAlike(first, part));
    if (parts.some(isSame)) return t('diary.gpx.again');
    addTrack(packed, dayOfTrack(track));
    const elsewhere = findIn(entries, storedParts.find(isSame)?.entryId ?? '');
    return [
      track.isCutOff && t('diary.gpx.cutOff'),
      track.leftOut && t('diary.gpx.leftOut', { count: track.leftOut }),
      elsewhere && t('diary.gpx.elsewhere', { date: format.date(elsewhere.date) }),
    ]
      .filter(Boolean)
      .join(' ');
  }

  return async (): Promise<string> => {
    const reading = await readPickedFile(gpxLimits.megabytes * 2 ** 20, readGpxFile).catch(
      () => 'unreadable' as const,
    );
    if (reading === 'cancelled') return '';
    if (typeof reading !== 'string' && 'points' in reading) return add(reading);
    const problem = typeof reading === 'string' ? reading : reading.problem;
    return t(`diary.gpx.${problem}`, { ...gpxLimits, points: format.number(gpxLimits.points) });
  };
}
