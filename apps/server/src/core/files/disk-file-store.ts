import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { FileStore } from './file-store';

function ignoreMissing(error: unknown): undefined {
  if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
}

export class DiskFileStore implements FileStore {
  constructor(private readonly root: string) {}

  async write(name: string, bytes: Buffer): Promise<void> {
    const path = join(this.root, name);
    await mkdir(dirname(path), { recursive: true, mode: 0o700 });
    await writeFile(path, bytes, { flush: true });
  }

  read(name: string): Promise<Buffer | undefined> {
    return readFile(join(this.root, name)).catch(ignoreMissing);
  }

  remove(name: string): Promise<void> {
    return rm(join(this.root, name), { force: true });
  }

  async list(folder: string): Promise<string[]> {
    const names = await readdir(join(this.root, folder)).catch(ignoreMissing);
    return (names ?? []).map((name) => `${folder}/${name}`);
  }
}
