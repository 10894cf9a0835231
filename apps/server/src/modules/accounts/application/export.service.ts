import type { User } from '@caravan/schema';
import { Injectable, StreamableFile } from '@nestjs/common';
import pLimit from 'p-limit';
import { AccountData } from '../../../core/account-data.service';
import { Database } from '../../../core/database/database';
import { spoolJson } from '../../../core/http/json-stream';
import { zipOf, type ArchiveFile } from '../../../core/http/zip-stream';
import { AllowancesService } from '../../../core/limits/allowances.service';
import { Turns } from '../../../core/limits/turns';
import { AccessTokensRepository } from '../infrastructure/access-tokens.repository';

const exportsPerAccount = { name: 'exports per account', times: 30, perMinutes: 60 };

@Injectable()
export class ExportService {
  /** An export holds a connection while it reads the account. No account takes both. */
  private readonly reading = pLimit(2);
  private readonly readingFor = new Turns(1);

  constructor(
    private readonly database: Database,
    private readonly accountData: AccountData,
    private readonly allowances: AllowancesService,
    private readonly tokens: AccessTokensRepository,
  ) {}

  /** The export file, the photos and the routes. */
  async archive(user: User): Promise<StreamableFile> {
    const json = (await this.export(user)).getStream();
    const zip = zipOf(this.filesOf(user, json)).once('close', () => json.destroy());
    return new StreamableFile(zip, {
      type: 'application/zip',
      disposition: 'attachment; filename="caravan-load.zip"',
    });
  }

  /** Everything held about the user, as of one moment. */
  async export(user: User): Promise<StreamableFile> {
    await this.allowances.spend(exportsPerAccount, user.id);
    const read = () =>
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
      );
    return this.readingFor.run(user.id, () => this.reading(read));
  }

  private async *filesOf({ id }: User, json: ArchiveFile['content']): AsyncIterable<ArchiveFile> {
    yield { name: 'caravan-load.json', content: json };
    yield* this.accountData.files(id);
  }
}
