import { emptyHistory, type Cursor } from '../infrastructure/history.repository';

export const fromTheTop: Cursor = { position: 0, seen: emptyHistory };

export function writeCursor({ position, seen }: Cursor): string {
  return `${position}.${seen.version}.${seen.nonce}`;
}

/** Undefined for text that this server cannot have written. */
export function readCursor(text: string | undefined): Cursor | undefined {
  if (!text) return fromTheTop;
  const [, position, version, nonce] = /^(\d{1,15})\.(\d{1,15})\.([\w-]*)$/.exec(text) ?? [];
  if (nonce === undefined || Number(position) > Number(version)) return undefined;
  return { position: Number(position), seen: { version: Number(version), nonce } };
}
