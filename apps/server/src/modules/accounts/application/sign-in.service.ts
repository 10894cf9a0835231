import { randomBytes, randomInt, scrypt } from 'node:crypto';
import { promisify } from 'node:util';
import type { CodeReply, Language, Session, User, VerifyRequest } from '@caravan/schema';
import { Injectable } from '@nestjs/common';
import { Database } from '../../../core/database/database';
import { digest } from '../../../core/digest';
import { Refusal } from '../../../core/errors/refusal';
import { Housekeeping } from '../../../core/housekeeping.service';
import { Journal, type Note } from '../../../core/journal/journal.service';
import { AllowancesService } from '../../../core/limits/allowances.service';
import { Mailer } from '../../../core/mail/mailer.service';
import { AccessTokensRepository } from '../infrastructure/access-tokens.repository';
import { SignInCodesRepository } from '../infrastructure/sign-in-codes.repository';
import { UsersRepository } from '../infrastructure/users.repository';
import { AccountsService } from './accounts.service';
import { storedAddress } from './address';
import { codeLetter } from './code-letter';

const codeValidMinutes = 10;
const mostTries = 5;

const codesPerHour = { name: 'codes per address, hourly', times: 10, perMinutes: 60 };
const codesPerDay = { name: 'codes per mailbox, daily', times: 30, perMinutes: 24 * 60 };
// A whole campsite's Wi-Fi is one IP address.
const codesPerIp = { name: 'codes per IP', times: 600, perMinutes: 60 };
const triesPerIp = { name: 'tries per IP', times: 3000, perMinutes: 60 };

// One reply for every cause, so that it tells nothing about the address.
const wrongCode = new Refusal(422, {
  en: 'That code is wrong or has expired. Check it, or ask for a new one.',
  de: 'Der Code ist falsch oder abgelaufen. Prüfe ihn oder fordere einen neuen an.',
});

const accountDeleted = (deletionReceipt: string) =>
  new Refusal(
    401,
    { en: 'This account has been deleted.', de: 'Dieses Konto wurde gelöscht.' },
    undefined,
    { deletionReceipt },
  );

/** A slow hash, since there are only a million codes to try against a stolen row. */
async function hashCode(code: string, salt: string): Promise<string> {
  return ((await promisify(scrypt)(code, salt, 32)) as Buffer).toString('base64url');
}

@Injectable()
export class SignInService {
  private readonly noteSignedOut: Note<string>;

  constructor(
    private readonly accounts: AccountsService,
    private readonly allowances: AllowancesService,
    private readonly codes: SignInCodesRepository,
    private readonly database: Database,
    private readonly mailer: Mailer,
    private readonly tokens: AccessTokensRepository,
    private readonly users: UsersRepository,
    housekeeping: Housekeeping,
    journal: Journal,
  ) {
    housekeeping.add('expired codes', () => codes.removeExpired());
    housekeeping.add('expired tokens', () => tokens.removeExpired());
    this.noteSignedOut = journal.keep('signedOut', (tx, token) => tokens.revoke(tx, token));
    journal.onLoss((tx) => tokens.revokeAll(tx));
  }

  /** Only mail that was sent counts, and only that ends the address's last code. */
  async sendCode(address: string, ip: string, language: Language): Promise<CodeReply> {
    const email = storedAddress(address);
    const mailbox = await this.users.mailboxOf(email);
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    const delivery = await this.allowances.spendOn(
      [
        [codesPerHour, email],
        [codesPerDay, mailbox],
        [codesPerIp, ip],
      ],
      () => this.mailer.send(codeLetter(email, code, codeValidMinutes, language)),
    );
    const salt = randomBytes(16).toString('base64url');
    await this.codes.store(email, { salt, codeHash: await hashCode(code, salt) }, codeValidMinutes);
    return { delivery };
  }

  async verify(request: VerifyRequest, ip: string): Promise<Session> {
    const email = storedAddress(request.email);
    const stored = await this.codes.takeTry(email, mostTries);
    if (!stored) throw wrongCode;
    // Only tries at a live code count, or one address could use up those of its whole campsite.
    await this.allowances.spend(triesPerIp, ip);
    if (!(await this.codes.redeem(email, await hashCode(request.code, stored.salt))))
      throw wrongCode;

    const user = await this.accounts.findOrCreate(email);
    const token = randomBytes(32).toString('base64url');
    await this.tokens.grant(token, user.id);
    return { token, user };
  }

  /** Refuses the token of a deleted account in a way of its own. */
  async identify(token: string): Promise<User | undefined> {
    const user = await this.tokens.holderOf(token);
    const deletionReceipt = user ? undefined : await this.tokens.deletionReceiptFor(token);
    if (deletionReceipt) throw accountDeleted(deletionReceipt);
    return user;
  }

  signOut(token: string): Promise<void> {
    return this.database.orm.transaction(async (tx) => {
      if (await this.tokens.revoke(tx, digest(token))) await this.noteSignedOut(tx, digest(token));
    });
  }
}
