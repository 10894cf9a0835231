import { chooseFiles } from './fileInput.web';
import type { PickTextFile } from './textFile.types';

export const pickTextFile: PickTextFile = async (maxBytes) => {
  const [file] = await chooseFiles();
  if (!file) return 'cancelled';
  return file.size > maxBytes ? 'tooLarge' : { text: await file.text() };
};
