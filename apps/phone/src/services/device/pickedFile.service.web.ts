import { chooseFiles } from './fileInput.web';
import { pieceBytes, type ReadPickedFile } from './pickedFile.types';

export const readPickedFile: ReadPickedFile = async (maxBytes, read) => {
  const [file] = await chooseFiles();
  if (!file) return 'cancelled';
  if (file.size > maxBytes) return 'tooLarge';
  let start = 0;
  return read(
    async () => new Uint8Array(await file.slice(start, (start += pieceBytes)).arrayBuffer()),
  );
};
