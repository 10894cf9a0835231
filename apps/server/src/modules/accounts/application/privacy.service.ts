import { deletionReceiptName, type User } from '@caravan/schema';
import { Injectable, type StreamableFile } from '@nestjs/common';
import pLimit from 'p-limit';
import { v5 as derivedId } from 'uuid';
import { AccountData } from '../../../core/account-data.service';
import { Database } from '../../../core/database/database';
import { spoolJson } from '../../../core/http/json-stream';
import { AllowancesService } from '../../../core/limits/allowances.service';
import { AccessTokensRepository } from '../infrastructure/access-tokens.repository';
import { SignInCodesRepository } from '../infrastructure/sign-in-codes.repository';
import { UsersRepository } from '../infrastructure/users.repository';

const exportsPerAccount = { name: 'exports per account', times: 30, perMinutes: 60 };

@Injectable()
export class PrivacyService {
  /** An export holds a connection while it reads the account. */
  private readonly inTurn = pLimit(2);

  constructor(
    private readonly database: Database,
    private readonly accountData: AccountData,
    private readonly allowances: AllowancesService,
    private readonly users: UsersRepository,
    private readonly codes: SignInCodesRepository,
    private readonly tokens: AccessTokensRepository,
  ) {}

  /** Everything held about the user, as of one moment. */
  async export(user: User): Promise<StreamableFile> {
    await this.allowances.spend(exportsPerAccount, user.id);
    return this.inTurn(() =>
      spoolJson((write) =>
        this.database.orm.transaction(
          async (snapshot) =>
            write({
              exportedAt: new Date().toISOString(),
              user,
              signIns: await this.tokens.expiriesOf(snapshot, user.id),
              ...(await this.accountData.export(snapshot, user.id)),
            }),
          { isolationLevel: 'repeatable read', accessMode: 'read only' },
        ),
      ),
    );
  }

  /** All or nothing. Tokens and personal records go with the user's row. */
  async erase(user: User): Promise<void> {
    await this.database.orm.transaction(async (transaction) => {
      await this.users.lock(transaction, user.id);
      await this.accountData.erase(transaction, user.id);
      await this.codes.remove(transaction, user.email);
      await this.tokens.orphan(transaction, user.id, derivedId(deletionReceiptName, user.id));
      await this.users.remove(transaction, user.id);
    });
  }
}
