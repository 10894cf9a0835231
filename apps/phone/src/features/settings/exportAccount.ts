import { fetchExport } from '@/services/account.service';
import { exportFile } from '@/services/device/exportFile.service';
import { accountStorage } from '@/services/storage/accountStorage';
import { syncNow } from '@/store/sync';

/**
 * Shares all that the server holds, and whatever this device could not send it. Rejects if the
 * server fails, and is false if the file does.
 */
export async function exportAccount(today: string): Promise<boolean> {
  const { outbox } = accountStorage().records;
  await syncNow();
  const held = await fetchExport();
  const unsentChanges = [...outbox.waiting(), ...outbox.refused].map(
    ({ type, id, updatedAt, data }) => ({
      type,
      id,
      updatedAt,
      deleted: data === null,
      data,
    }),
  );
  const json = JSON.stringify({ ...held, unsentChanges }, null, 2);
  return exportFile.share(`caravan-load-${today}.json`, json).then(
    () => true,
    () => false,
  );
}
