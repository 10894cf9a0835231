import type { PhotoSize } from '@caravan/schema';

export function fileName(fileId: string, size: PhotoSize): string {
  return `${fileId.slice(0, 2)}/${fileId}-${size}.jpg`;
}
