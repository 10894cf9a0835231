import { createHash, randomInt } from 'node:crypto';
import { deletionReceiptName, type User } from '@caravan/schema';
import { Injectable } from '@nestjs/common';
import { v5 as derivedId } from 'uuid';
import { AccountData } from '../../../core/account-data.service';
import { Database, type Orm } from '../../../core/database/database';
import { digest } from '../../../core/digest';
import { Housekeeping } from '../../../core/housekeeping.service';
import { Journal, type Note } from '../../../core/journal/journal.service';
import {
  AccessTokensRepository,
  type OrphanedToken,
} from '../infrastructure/access-tokens.repository';
import {
  AwaitedAccountsRepository,
  type AwaitedAccount,
} from '../infrastructure/awaited-accounts.repository';
import { SignInCodesRepository } from '../infrastructure/sign-in-codes.repository';
import { UsersRepository } from '../infrastructure/users.repository';
import { storedAddress } from './address';

/** Names an account in the journal, which outlives it. */
const hashOf = (id: string) => createHash('sha256').update(id).digest('hex');

interface Deletion {
  idHash: string;
  tokens: OrphanedToken[];
}

/** An account's beginning, its rights and its end. A restored backup undoes none of them. */
@Injectable()
export class AccountsService {
  private readonly noteMade: Note<AwaitedAccount>;
  private readonly noteDeleted: Note<Deletion>;
  private readonly noteDemoted: Note<string>;

  constructor(
    private readonly accountData: AccountData,
    private readonly awaited: AwaitedAccountsRepository,
    private readonly codes: SignInCodesRepository,
    private readonly database: Database,
    private readonly tokens: AccessTokensRepository,
    private readonly users: UsersRepository,
    housekeeping: Housekeeping,
    journal: Journal,
  ) {
    housekeeping.add('awaited accounts', () => awaited.removeExpired(database.orm));
    this.noteMade = journal.keep('accountMade', (tx, account) => awaited.add(tx, account));
    this.noteDeleted = journal.keep('accountDeleted', async (tx, deletion) => {
      await tokens.keepOrphans(tx, deletion.tokens);
      await awaited.removeByHash(tx, deletion.idHash);
      const user = await users.findByHash(tx, deletion.idHash);
      if (user) await this.remove(tx, user.id);
    });
    this.noteDemoted = journal.keep('moderatorRevoked', async (tx, idHash) => {
      const user = await users.findByHash(tx, idHash);
      if (user) await users.setModerator(tx, user.email, false);
    });
  }

  /** Display names are public, so the first one says nothing about the address. */
  findOrCreate(email: string, displayName = `Camper ${randomInt(1000, 10_000)}`): Promise<User> {
    const emailDigest = digest(email);
    return this.database.orm.transaction(async (tx) => {
      // Under its old id, an account's devices notice the restore and send their records again.
      const id = await this.awaited.take(tx, emailDigest);
      const { user, isNew } = await this.users.findOrCreate(tx, { id, email, displayName });
      if (isNew) await this.noteMade(tx, { id: user.id, emailDigest }, hashOf(user.id));
      return user;
    });
  }

  /** False if there is no such account. */
  setModerator(email: string, isModerator: boolean): Promise<boolean> {
    return this.database.orm.transaction(async (tx) => {
      const id = await this.users.setModerator(tx, storedAddress(email), isModerator);
      if (id && !isModerator) await this.noteDemoted(tx, hashOf(id));
      return id !== undefined;
    });
  }

  /** All or nothing. */
  async erase({ id }: User): Promise<void> {
    await this.database.orm.transaction(async (tx) => {
      const tokens = await this.remove(tx, id);
      await this.noteDeleted(tx, { idHash: hashOf(id), tokens }, hashOf(id));
    });
  }

  /** Tokens and personal records go with the user's row. */
  private async remove(tx: Orm, id: string): Promise<OrphanedToken[]> {
    const user = await this.users.lock(tx, id);
    if (!user) return [];
    await this.accountData.erase(tx, id);
    await this.codes.remove(tx, user.email);
    const tokens = await this.tokens.orphan(tx, id, derivedId(deletionReceiptName, id));
    await this.users.remove(tx, id);
    return tokens;
  }
}
