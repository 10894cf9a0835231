import type { TagTest } from './sieve';

/** Some of a block's rows, one bit each. It is reused, since a search reads one block at a time. */
export class RowSet {
  private words = new Int32Array(0);
  private length = 0;
  /** The bits of the last word that stand for rows. */
  private lastMask = 0;

  static wordsFor(rowCount: number): number {
    return (rowCount + 31) >> 5;
  }

  /** Becomes the rows that pass, given each tag's set of rows in turn. False if there are none. */
  select(tagged: Int32Array, rowCount: number, { wanted, refused }: TagTest): boolean {
    const length = (this.length = RowSet.wordsFor(rowCount));
    if (length > this.words.length) this.words = new Int32Array(length);
    const { words } = this;
    this.lastMask = (-1 >>> (32 * length - rowCount)) | 0;
    let any = 0;
    // With the tags in the inner loop, the processor fetches them all from memory at once.
    for (let at = 0; at < length; at++) {
      let word = at === length - 1 ? this.lastMask : -1;
      for (let nth = 0; nth < wanted.length; nth++)
        word &= tagged[(wanted[nth] ?? 0) * length + at] ?? 0;
      for (let nth = 0; nth < refused.length; nth++)
        word &= ~(tagged[(refused[nth] ?? 0) * length + at] ?? 0);
      any |= words[at] = word;
    }
    return any !== 0;
  }

  invert(): void {
    const { words, length } = this;
    for (let at = 0; at < length; at++) words[at] = ~(words[at] ?? 0);
    words[length - 1] = (words[length - 1] ?? 0) & this.lastMask;
  }

  delete(row: number): void {
    this.words[row >> 5] = (this.words[row >> 5] ?? 0) & ~(1 << row);
  }

  /** The first row from this one on, or -1. */
  next(from: number): number {
    for (let at = from >> 5, mask = -1 << from; at < this.length; at++, mask = -1) {
      const word = (this.words[at] ?? 0) & mask;
      if (word !== 0) return 32 * at + 31 - Math.clz32(word & -word);
    }
    return -1;
  }

  count(): number {
    let count = 0;
    for (let at = 0; at < this.length; at++) {
      // Adds up neighbouring bits, then pairs, then nibbles and bytes.
      let word = this.words[at] ?? 0;
      word = (word & 0x55555555) + ((word >>> 1) & 0x55555555);
      word = (word & 0x33333333) + ((word >>> 2) & 0x33333333);
      count += Math.imul((word + (word >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
    }
    return count;
  }
}
