import { keysPerCall, type KeyValue } from './keyValue';

const retryAfterMs = 2000;

/** Writes in order, one batch at a time, and keeps trying while the device refuses. */
export class WriteQueue {
  private readonly waiting = new Map<string, string>();
  private draining: Promise<void> | undefined;
  private isClosed = false;

  constructor(
    private readonly storage: KeyValue,
    private readonly onHealth: (isFailing: boolean) => void,
  ) {}

  put(key: string, value: string): void {
    if (this.isClosed) return;
    this.waiting.set(key, value);
    // Starts after this tick, so that one action's changes are written in one atomic batch.
    this.draining ??= Promise.resolve().then(() => this.drain());
  }

  /** Resolves once everything put so far is on the device. */
  async settled(): Promise<void> {
    await this.draining;
  }

  /** Drops what is waiting and takes no more, so that the store can be emptied for good. */
  close(): Promise<void> {
    this.isClosed = true;
    this.waiting.clear();
    return this.settled();
  }

  private async drain(): Promise<void> {
    while (this.waiting.size > 0) {
      const batch: [string, string][] = [];
      for (const entry of this.waiting) if (batch.push(entry) === keysPerCall) break;
      try {
        await this.storage.setMany(Object.fromEntries(batch));
        for (const [key, value] of batch)
          if (this.waiting.get(key) === value) this.waiting.delete(key);
        this.onHealth(false);
      } catch {
        this.onHealth(true);
        await new Promise<void>((resolve) => setTimeout(resolve, retryAfterMs));
      }
    }
    this.draining = undefined;
  }
}
