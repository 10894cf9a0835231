import { Injectable } from '@nestjs/common';
import { eq, lt, sql } from 'drizzle-orm';
import { Database } from '../database/database';
import { digest } from '../digest';
import { Refusal } from '../errors/refusal';
import { Housekeeping } from '../housekeeping.service';
import { rateCounters } from './rate-counters.table';

export interface Allowance {
  name: string;
  times: number;
  perMinutes: number;
}

const keyOf = (name: string, who: string) => digest(`${name}:${who}`);

/** Rate limits. They are counted in the database, so that all server processes share them. */
@Injectable()
export class AllowancesService {
  constructor(
    private readonly database: Database,
    housekeeping: Housekeeping,
  ) {
    housekeeping.add('rate counters', () =>
      database.orm.delete(rateCounters).where(lt(rateCounters.resetsAt, sql`now()`)),
    );
  }

  /** Spends from each allowance, and gives it all back unless the work then succeeds. */
  async spendOn<Result>(uses: [Allowance, string][], work: () => Promise<Result>): Promise<Result> {
    const spent: typeof uses = [];
    try {
      for (const use of uses) {
        spent.push(use);
        await this.spend(...use);
      }
      return await work();
    } catch (error) {
      for (const use of spent) await this.refund(...use);
      throw error;
    }
  }

  private async refund({ name }: Allowance, who: string): Promise<void> {
    await this.database.orm
      .update(rateCounters)
      .set({ count: sql`greatest(0, ${rateCounters.count} - 1)` })
      .where(eq(rateCounters.key, keyOf(name, who)));
  }

  /** Counts one use by a user, e-mail address or IP address, and refuses past the allowance. */
  async spend({ name, times, perMinutes }: Allowance, who: string): Promise<void> {
    const { count, resetsAt } = rateCounters;
    const windowEnd = sql`now() + make_interval(mins => ${perMinutes})`;
    const [counter] = await this.database.orm
      .insert(rateCounters)
      .values({ key: keyOf(name, who), count: 1, resetsAt: windowEnd })
      .onConflictDoUpdate({
        target: rateCounters.key,
        set: {
          count: sql`case when ${resetsAt} < now() then 1 else ${count} + 1 end`,
          resetsAt: sql`case when ${resetsAt} < now() then ${windowEnd} else ${resetsAt} end`,
        },
      })
      .returning({
        count,
        secondsLeft: sql<number>`ceil(extract(epoch from ${resetsAt} - now()))::int`,
      });
    if (!counter || counter.count <= times) return;

    const minutes = Math.ceil(counter.secondsLeft / 60);
    throw new Refusal(
      429,
      {
        en: `Too many requests. Try again in ${minutes} min.`,
        de: `Zu viele Anfragen. Bitte in ${minutes} Min. noch einmal versuchen.`,
      },
      counter.secondsLeft,
    );
  }
}
