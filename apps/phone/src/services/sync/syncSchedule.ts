const pushDelayMs = 800;
const pollMs = 20_000;
/** With its jitter, no wait is longer than 30 s. */
const longestBackoffMs = 24_000;

export function backoffMs(failures: number, random: number): number {
  return Math.min(1000 * 2 ** failures, longestBackoffMs) * (0.75 + random / 2);
}

/** Decides when to sync. Rounds never overlap. `round` resolves to whether it succeeded. */
export class SyncSchedule {
  private timer: ReturnType<typeof setTimeout> | undefined;
  private dueAtMs = Infinity;
  private failures = 0;
  private isPolling = true;
  private isStopped = false;
  private running: Promise<void> | undefined;
  private next: Promise<void> | undefined;

  constructor(private readonly round: () => Promise<boolean>) {}

  /** Resolves once a round that began after this call has ended. */
  now(): Promise<void> {
    if (this.isStopped) return Promise.resolve();
    if (!this.running) return (this.running = this.run());
    return (this.next ??= this.running.then(() => {
      this.next = undefined;
      return this.now();
    }));
  }

  /** After an edit. Edits close together go in one push, and none cuts a backoff short. */
  soon(): void {
    if (this.failures === 0) this.wakeIn(pushDelayMs);
  }

  /** Off in the background. */
  setPolling(isPolling: boolean): void {
    this.isPolling = isPolling;
  }

  stop(): void {
    this.isStopped = true;
    this.sleep();
  }

  private async run(): Promise<void> {
    this.sleep();
    const startedAtMs = Date.now();
    const hasSucceeded = await this.round();
    this.running = undefined;
    this.failures = hasSucceeded ? 0 : this.failures + 1;
    // A request that hung has been wait enough.
    const backoff = backoffMs(this.failures, Math.random()) - Math.max(0, Date.now() - startedAtMs);
    if (this.isPolling) this.wakeIn(hasSucceeded ? pollMs : Math.max(0, backoff));
  }

  private wakeIn(delayMs: number): void {
    if (this.isStopped || Date.now() + delayMs >= this.dueAtMs) return;
    this.sleep();
    this.dueAtMs = Date.now() + delayMs;
    this.timer = setTimeout(() => void this.now(), delayMs);
  }

  private sleep(): void {
    clearTimeout(this.timer);
    this.dueAtMs = Infinity;
  }
}
