import { chooseFiles } from './file-input.web';
import type { PickTextFile } from './text-file.types';

export const pickTextFile: PickTextFile = async (maxBytes) => {
  const [file] = await chooseFiles();
  if (!file) return 'cancelled';
  return file.size > maxBytes ? 'tooLarge' : { text: await file.text() };
};
