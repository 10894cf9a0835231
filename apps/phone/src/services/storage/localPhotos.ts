import { idField } from '@caravan/schema';
import { z } from 'zod';
import { accountStorage } from './accountStorage';
import { decodeJson } from './decodeJson';
import { keysPerCall, readBatches } from './keyValue';

const prefix = 'photo/';

const localPhotoSchema = z.object({
  key: idField,
  addedAt: z.number(),
  /** The pitch that it goes to. Without one it is uploaded once a saved diary entry names it. */
  pitchId: idField.nullable(),
  isSent: z.boolean(),
  /** Why the server will not take it. */
  refusal: z.string().nullable(),
});

/** A photo whose file is on this device. */
export type LocalPhoto = z.infer<typeof localPhotoSchema>;

export async function loadLocalPhotos(): Promise<LocalPhoto[]> {
  const { keyValue } = accountStorage();
  const names = (await keyValue.getAllKeys()).filter((name) => name.startsWith(prefix));
  const photos: LocalPhoto[] = [];
  const emptied: string[] = [];
  for await (const batch of readBatches(keyValue, names)) {
    for (const [name, text] of batch) {
      const photo = decodeJson(text, localPhotoSchema);
      if (photo) photos.push(photo);
      else emptied.push(name);
    }
  }
  if (emptied.length > 0) await keyValue.removeMany(emptied.slice(0, keysPerCall));
  return photos;
}

export function writeLocalPhoto(key: string, photo: LocalPhoto | undefined): void {
  accountStorage().queue.put(prefix + key, photo ? JSON.stringify(photo) : '');
}
