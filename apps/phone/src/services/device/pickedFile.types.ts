/** Small enough that handling one never holds up the screen. */
export const pieceBytes = 2 ** 16;

/**
 * Lets the user pick a file, and hands `read` its bytes piece by piece; an empty piece is the end.
 * Rejects if the file cannot be read.
 */
export type ReadPickedFile = <Reading>(
  maxBytes: number,
  read: (nextPiece: () => Promise<Uint8Array>) => Promise<Reading>,
) => Promise<Reading | 'cancelled' | 'tooLarge'>;
