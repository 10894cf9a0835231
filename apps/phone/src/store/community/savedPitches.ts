// Bookmarks and planned stays, which are personal records.
import type { Entity, KeptPitch, RecordData } from '@caravan/schema';
import { createSelector } from '@reduxjs/toolkit';
import type { AppThunk, RootState } from '..';
import { changeRecords, derivedId, editOf, liveData, newId, type RecordChange } from '../records';

type Place = RecordData<'savedPitch'>;

export const bookmarkId = (userId: string, pitchId: string) =>
  derivedId(userId, `savedPitch/${pitchId}`);

const bookmark = (userId: string, { pitchId, name, lat, lon }: Place): RecordChange => ({
  type: 'savedPitch',
  id: bookmarkId(userId, pitchId),
  data: { pitchId, name, lat, lon },
});

/** The pitches that must open with no signal. */
export const selectSavedIds = createSelector(
  [
    (state: RootState) => state.records.tables.savedPitch,
    (state: RootState) => state.records.tables.plannedStay,
  ],
  (saved, stays) => [...new Set([...saved, ...stays].map(({ pitchId }) => pitchId))],
);

/** Also saves the pitch, and makes the list if it is new or was deleted meanwhile. */
export const planStay =
  (
    stay: Omit<RecordData<'plannedStay'>, 'listId'>,
    list: Entity<'pitchList'> | { id?: undefined; name: string },
  ): AppThunk =>
  (_dispatch, getState) => {
    const { user } = getState().session;
    if (!user) return;
    const listId = list.id ?? newId();
    const made: RecordChange = { type: 'pitchList', id: listId, data: { name: list.name } };
    changeRecords([
      ...(liveData('pitchList', listId) ? [] : [made]),
      { type: 'plannedStay', id: derivedId(listId, stay.pitchId), data: { ...stay, listId } },
      bookmark(user.id, stay),
    ]);
  };

/** Where an import found a pitch to repeat another, bookmarks and stays move to that one. */
export const followMerges =
  (pages: readonly KeptPitch[]): AppThunk =>
  (_dispatch, getState) => {
    const { session, records } = getState();
    const userId = session.user?.id;
    for (const { id, mergedInto: pitchId } of pages.map(({ pitch }) => pitch)) {
      if (!pitchId || !userId) continue;
      const isHere = (place: Place) => place.pitchId === id;
      changeRecords([
        ...records.tables.plannedStay
          .filter(isHere)
          .map((stay) => editOf('plannedStay', stay, { pitchId })),
        ...records.tables.savedPitch
          .filter(isHere)
          .flatMap((saved) => [
            editOf('savedPitch', saved, null),
            bookmark(userId, { ...saved, pitchId }),
          ]),
      ]);
    }
  };
