import axios from 'axios';
import { exportFile } from '@/services/device/exportFile.service';
import { accountStorage } from '@/services/storage/accountStorage';
import type { AppThunk } from '@/store';
import { selectUnsentPhotos } from '@/store/photos/photosSlice';
import { syncNow } from '@/store/sync';

/**
 * Shares all that the server holds, and whatever this device could not send it. Rejects if the
 * server fails, and is false if the file does.
 */
export const exportAccount =
  (today: string): AppThunk<Promise<boolean>> =>
  async (_dispatch, getState) => {
    const userId = getState().session.user?.id ?? '';
    const { outbox } = accountStorage().records;
    await syncNow();
    const changes = [...outbox.waiting(), ...outbox.refused].map(
      ({ type, id, updatedAt, data }) => ({
        ...{ type, id, updatedAt, data },
        deleted: data === null,
      }),
    );
    const photoKeys = selectUnsentPhotos(getState()).map(({ key }) => key);
    try {
      await exportFile.share(`caravan-load-${today}`, { userId, changes, photoKeys });
      return true;
    } catch (error) {
      if (axios.isAxiosError(error)) throw error;
      return false;
    }
  };
