import { Inject, Injectable, type BeforeApplicationShutdown } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import type { Logger } from 'pino';
import { LOGGER } from './logging/logger';

/**
 * Runs background jobs every minute. A job finds its work in the database and must be safe to
 * repeat and to run in several processes at once, so a restart or a failure only delays it.
 */
@Injectable()
export class Housekeeping implements BeforeApplicationShutdown {
  private readonly jobs = new Map<string, () => PromiseLike<unknown>>();
  private round: Promise<void> | undefined;

  constructor(@Inject(LOGGER) private readonly log: Logger) {}

  add(name: string, job: () => PromiseLike<unknown>): void {
    this.jobs.set(name, job);
  }

  @Interval(60_000)
  run(): Promise<void> {
    return (this.round ??= this.runEachJob().finally(() => (this.round = undefined)));
  }

  async beforeApplicationShutdown(): Promise<void> {
    await this.round;
  }

  private async runEachJob(): Promise<void> {
    for (const [name, job] of this.jobs) {
      try {
        await job();
      } catch (error) {
        this.log.error({ err: error, job: name }, 'job failed');
      }
    }
  }
}
