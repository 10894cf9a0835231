import { randomUUID } from 'node:crypto';
import { open, unlink, type FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Refusal } from '../errors/refusal';

export const noScratchSpace = new Refusal(503, {
  en: 'The server cannot write to its folder for temporary files. Try again later.',
  de: 'Der Server kann nicht in seinen Ordner für temporäre Dateien schreiben. Bitte später noch einmal versuchen.',
});
const refuse = () => Promise.reject(noScratchSpace);

/** A file without a name: it is gone once it is closed, also after a crash. */
export async function openScratchFile(): Promise<FileHandle> {
  const path = join(tmpdir(), `caravan-${randomUUID()}`);
  const file = await open(path, 'wx+', 0o600).catch(refuse);
  await unlink(path);
  return file;
}

export function addToScratchFile(file: FileHandle, piece: Buffer | string): Promise<void> {
  return file.appendFile(piece).catch(refuse);
}
