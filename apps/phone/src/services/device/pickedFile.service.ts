import { read as readBytes, stat, unlink } from '@dr.pogodin/react-native-fs';
import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import { pieceBytes, type ReadPickedFile } from './pickedFile.types';

function piecesOf(path: string, size: number): () => Promise<Uint8Array> {
  let start = 0;
  return async () => {
    // The library's "ascii" is one character for each byte.
    const piece =
      start < size ? await readBytes(path, Math.min(pieceBytes, size - start), start, 'ascii') : '';
    start += piece.length;
    return new Uint8Array(piece.length).map((_, index) => piece.charCodeAt(index));
  };
}

/** Offers every file: neither system reliably knows a type for formats such as GPX. */
export const readPickedFile: ReadPickedFile = async (maxBytes, read) => {
  const picked = await pick().catch((error: unknown) => {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  });
  if (!picked) return 'cancelled';
  const [file] = picked;
  if ((file.size ?? 0) > maxBytes) return 'tooLarge';

  const [copy] = await keepLocalCopy({
    files: [{ uri: file.uri, fileName: 'import' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(copy.copyError);
  const path = decodeURIComponent(copy.localUri);
  try {
    // A cloud provider may not know the size beforehand.
    const { size } = await stat(path);
    return size > maxBytes ? 'tooLarge' : await read(piecesOf(path, size));
  } finally {
    await unlink(path);
  }
};
