import { Injectable } from '@nestjs/common';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { Database, type Orm } from '../../../core/database/database';
import { digest } from '../../../core/digest';
import { signInCodes } from './sign-in.table';

export interface HashedCode {
  salt: string;
  codeHash: string;
}

@Injectable()
export class SignInCodesRepository {
  constructor(private readonly database: Database) {}

  /** Replaces the address's earlier code. */
  async store(email: string, code: HashedCode, validMinutes: number): Promise<void> {
    const fresh = {
      ...code,
      tries: 0,
      expiresAt: sql`now() + make_interval(mins => ${validMinutes})`,
    };
    await this.database.orm
      .insert(signInCodes)
      .values({ emailDigest: digest(email), ...fresh })
      .onConflictDoUpdate({ target: signInCodes.emailDigest, set: fresh });
  }

  /** Counts the try before it is judged, so that parallel guesses gain nothing. */
  async takeTry(email: string, mostTries: number): Promise<HashedCode | undefined> {
    const { emailDigest, tries, expiresAt, salt, codeHash } = signInCodes;
    const [code] = await this.database.orm
      .update(signInCodes)
      .set({ tries: sql`${tries} + 1` })
      .where(and(eq(emailDigest, digest(email)), lt(tries, mostTries), gt(expiresAt, sql`now()`)))
      .returning({ salt, codeHash });
    return code;
  }

  /** True for exactly one caller with the right hash. */
  async redeem(email: string, codeHash: string): Promise<boolean> {
    const redeemed = await this.database.orm
      .delete(signInCodes)
      .where(and(eq(signInCodes.emailDigest, digest(email)), eq(signInCodes.codeHash, codeHash)))
      .returning({ tries: signInCodes.tries });
    return redeemed.length > 0;
  }

  async removeExpired(): Promise<void> {
    await this.database.orm.delete(signInCodes).where(lt(signInCodes.expiresAt, sql`now()`));
  }

  async remove(orm: Orm, email: string): Promise<void> {
    await orm.delete(signInCodes).where(eq(signInCodes.emailDigest, digest(email)));
  }
}
