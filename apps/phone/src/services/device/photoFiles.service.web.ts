import type { PhotoSize } from '@caravan/schema';
import { createStore, del, get, set } from 'idb-keyval';
import { fetchBlob } from './blob.web';
import type { OpenPhoto, photoFiles as onPhone } from './photoFiles.service';

const files = createStore('photo-files', 'files');

function opened(jpeg: Blob | undefined): OpenPhoto {
  if (!jpeg) throw new Error('No such photo');
  const uri = URL.createObjectURL(jpeg);
  return { source: { uri }, close: () => URL.revokeObjectURL(uri) };
}

// An <img> cannot send the bearer token.
const fetchPhoto = (key: string, size: PhotoSize) =>
  fetchBlob({ url: `/media/${key}`, params: { size } }, 'image/jpeg');

export const photoFiles: typeof onPhone = {
  async keep(userId, key, uri) {
    await set([userId, key], await (await fetch(uri)).blob(), files);
    URL.revokeObjectURL(uri);
  },
  formPart: (userId, key) => get<Blob>([userId, key], files),
  openLocal: (userId, key) => get<Blob>([userId, key], files).then(opened),
  async openPrivate(userId, key, size) {
    const kept = await get<Blob>([userId, key, size], files);
    if (kept) return opened(kept);
    const jpeg = await fetchPhoto(key, size);
    await set([userId, key, size], jpeg, files);
    return opened(jpeg);
  },
  async keepThumbnail(userId, key, name) {
    if (await get([userId, name], files)) return;
    await set([userId, name], await fetchPhoto(key, 'thumbnail'), files);
  },
  openRemote: (key, size) => fetchPhoto(key, size).then(opened),
  remove: (userId, key) => del([userId, key], files),
  removeAll: (userId) =>
    files('readwrite', (store) => void store.delete(IDBKeyRange.bound([userId], [userId, []]))),
  tidy: () => Promise.resolve(),
};
