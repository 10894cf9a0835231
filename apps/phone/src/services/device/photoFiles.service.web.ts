import { createStore, del, get, set } from 'idb-keyval';
import { http } from '@/api/http';
import type { OpenPhoto, photoFiles as onPhone } from './photoFiles.service';

const files = createStore('photo-files', 'files');

function opened(jpeg: Blob | undefined): OpenPhoto {
  if (!jpeg) throw new Error('No such photo');
  const uri = URL.createObjectURL(jpeg);
  return { source: { uri }, close: () => URL.revokeObjectURL(uri) };
}

export const photoFiles: typeof onPhone = {
  async keep(userId, key, uri) {
    await set([userId, key], await (await fetch(uri)).blob(), files);
    URL.revokeObjectURL(uri);
  },
  formPart: (userId, key) => get<Blob>([userId, key], files),
  openLocal: (userId, key) => get<Blob>([userId, key], files).then(opened),
  // An <img> cannot send the bearer token.
  openRemote: (key, size) =>
    http
      .get<Blob>(`/media/${key}`, { params: { size }, responseType: 'blob' })
      .then(({ data }) => opened(data)),
  remove: (userId, key) => del([userId, key], files),
  removeAll: (userId) =>
    files('readwrite', (store) => void store.delete(IDBKeyRange.bound([userId], [userId, []]))),
  clearPickerLeftovers: () => Promise.resolve(),
};
