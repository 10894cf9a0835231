import pLimit, { type Limit } from 'p-limit';

/** Runs a bounded amount of work at once for each key, and the rest in order of arrival. */
export class Turns {
  private readonly lines = new Map<string, { inTurn: Limit; length: number }>();

  constructor(private readonly atOnce: number) {}

  /** Running or waiting. */
  countFor(key: string): number {
    return this.lines.get(key)?.length ?? 0;
  }

  async run<Result>(key: string, work: () => Promise<Result>): Promise<Result> {
    const line = this.lines.get(key) ?? { inTurn: pLimit(this.atOnce), length: 0 };
    this.lines.set(key, line);
    line.length++;
    try {
      return await line.inTurn(work);
    } finally {
      if (--line.length === 0) this.lines.delete(key);
    }
  }
}
