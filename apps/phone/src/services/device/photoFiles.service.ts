import type { PhotoSize } from '@caravan/schema';
import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readDir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import type { ImageSourcePropType } from 'react-native';
import { bearerHeader, http } from '@/api/http';

/** Something to show. Close it when it is no longer on screen. */
export interface OpenPhoto {
  source: ImageSourcePropType;
  close?: () => void;
}

// Worked out each time: on iOS the documents folder moves between installs.
const folderOf = (userId: string) => `${DocumentDirectoryPath}/photos/${userId}`;
const pathOf = (userId: string, key: string) => `${folderOf(userId)}/${key}.jpg`;

async function removeIfThere(path: string): Promise<void> {
  if (await exists(path)) await unlink(path);
}

export const photoFiles = {
  /** Takes a picked file out of the folder that the system may empty. */
  async keep(userId: string, key: string, uri: string): Promise<void> {
    await mkdir(folderOf(userId));
    await moveFile(decodeURI(uri.replace('file://', '')), pathOf(userId, key));
  },

  /** What `FormData` takes for the file, or undefined if it is gone. */
  async formPart(userId: string, key: string): Promise<Blob | undefined> {
    const path = pathOf(userId, key);
    const part = { uri: `file://${path}`, name: 'photo.jpg', type: 'image/jpeg' };
    return (await exists(path)) ? (part as unknown as Blob) : undefined;
  },

  openLocal: (userId: string, key: string): Promise<OpenPhoto> =>
    Promise.resolve({ source: { uri: `file://${pathOf(userId, key)}` } }),

  openRemote: (key: string, size: PhotoSize): Promise<OpenPhoto> =>
    Promise.resolve({
      // Android passes headers on only from a list of sources.
      source: [
        { uri: http.getUri({ url: `/media/${key}`, params: { size } }), headers: bearerHeader() },
      ],
    }),

  remove: (userId: string, key: string): Promise<void> => removeIfThere(pathOf(userId, key)),

  removeAll: (userId: string): Promise<void> => removeIfThere(folderOf(userId)),

  /** Android's picker leaves a full-size copy of each photo behind, its position included. */
  async clearPickerLeftovers(): Promise<void> {
    for (const { name, path } of await readDir(CachesDirectoryPath)) {
      if (name.startsWith('rn_image_picker_lib_temp_')) await unlink(path);
    }
  },
};
