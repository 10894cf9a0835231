/** Rejects if the file cannot be read. */
export type PickTextFile = (
  maxBytes: number,
) => Promise<{ text: string } | 'cancelled' | 'tooLarge'>;
