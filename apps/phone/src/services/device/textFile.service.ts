import { readFile, stat, unlink } from '@dr.pogodin/react-native-fs';
import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import type { PickTextFile } from './textFile.types';

/** Offers every file: neither system reliably knows a type for formats such as GPX. */
export const pickTextFile: PickTextFile = async (maxBytes) => {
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
    return (await stat(path)).size > maxBytes ? 'tooLarge' : { text: await readFile(path) };
  } finally {
    await unlink(path);
  }
};
