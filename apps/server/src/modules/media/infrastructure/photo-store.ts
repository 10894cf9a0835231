import type { PhotoSize } from '@caravan/schema';

/** Where photos' bytes live. A call rejects only when the store itself fails. */
export abstract class PhotoStore {
  abstract write(name: string, jpeg: Buffer): Promise<void>;
  /** Undefined if there is no such file. */
  abstract read(name: string): Promise<Buffer | undefined>;
  abstract remove(name: string): Promise<void>;
}

export function fileName(fileId: string, size: PhotoSize): string {
  return `${fileId.slice(0, 2)}/${fileId}-${size}.jpg`;
}
