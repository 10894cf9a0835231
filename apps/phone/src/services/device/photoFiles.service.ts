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
import { download, removeIfThere } from './download';

/** Something to show. Close it when it is no longer on screen. */
export interface OpenPhoto {
  source: ImageSourcePropType;
  close?: () => void;
}

// Worked out each time: on iOS the documents folder moves between installs.
const allFolders = () => `${DocumentDirectoryPath}/photos`;
const folderOf = (userId: string) => `${allFolders()}/${userId}`;
/** Copies from the server, which the system may drop. */
const cacheOf = (userId: string) => `${CachesDirectoryPath}/photos/${userId}`;
const pathOf = (userId: string, key: string) => `${folderOf(userId)}/${key}.jpg`;

// Photos are backed up to the user's own server, and to no other company's.
const keepOutOfICloud = () => mkdir(allFolders(), { NSURLIsExcludedFromBackupKey: true });

export async function findPhotoFile(userId: string, key: string): Promise<string | undefined> {
  return (await exists(pathOf(userId, key))) ? pathOf(userId, key) : undefined;
}

export const photoFiles = {
  /** Takes a picked file out of the folder that the system may empty. */
  async keep(userId: string, key: string, uri: string): Promise<void> {
    await keepOutOfICloud();
    await mkdir(folderOf(userId));
    await moveFile(decodeURI(uri.replace('file://', '')), pathOf(userId, key));
  },

  /** What `FormData` takes for the file, or undefined if it is gone. */
  async formPart(userId: string, key: string): Promise<Blob | undefined> {
    const path = await findPhotoFile(userId, key);
    const part = path && { uri: `file://${path}`, name: 'photo.jpg', type: 'image/jpeg' };
    return part as unknown as Blob | undefined;
  },

  openLocal: (userId: string, key: string): Promise<OpenPhoto> =>
    Promise.resolve({ source: { uri: `file://${pathOf(userId, key)}` } }),

  /** A diary photo from the server. The system's image cache would keep it after a sign-out. */
  async openPrivate(userId: string, key: string, size: PhotoSize): Promise<OpenPhoto> {
    const path = `${cacheOf(userId)}/${key}-${size}.jpg`;
    if (!(await exists(path))) {
      await mkdir(cacheOf(userId));
      await download({ url: `/media/${key}`, params: { size } }, 'image/jpeg', path);
    }
    return { source: { uri: `file://${path}` } };
  },

  /** Stores a photo's thumbnail under `name`, where the system does not drop it. */
  async keepThumbnail(userId: string, key: string, name: string): Promise<void> {
    if (await exists(pathOf(userId, name))) return;
    await mkdir(folderOf(userId));
    const request = { url: `/media/${key}`, params: { size: 'thumbnail' } };
    await download(request, 'image/jpeg', pathOf(userId, name));
  },

  openRemote: (key: string, size: PhotoSize): Promise<OpenPhoto> =>
    Promise.resolve({
      // Android passes headers on only from a list of sources.
      source: [
        { uri: http.getUri({ url: `/media/${key}`, params: { size } }), headers: bearerHeader() },
      ],
    }),

  remove: (userId: string, key: string): Promise<void> => removeIfThere(pathOf(userId, key)),

  async removeAll(userId: string): Promise<void> {
    for (const folder of [folderOf(userId), cacheOf(userId)]) await removeIfThere(folder);
  },

  /** For each start. */
  async tidy(): Promise<void> {
    await keepOutOfICloud();
    // Android's picker leaves a full-size copy of each photo behind, its position included.
    for (const { name, path } of await readDir(CachesDirectoryPath)) {
      if (name.startsWith('rn_image_picker_lib_temp_')) await unlink(path);
    }
  },
};
