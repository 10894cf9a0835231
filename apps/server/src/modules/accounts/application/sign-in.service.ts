import { randomBytes, randomInt, scrypt } from 'node:crypto';
import { promisify } from 'node:util';
import type { CodeReply, Language, Session, User, VerifyRequest } from '@caravan/schema';
import { Injectable } from '@nestjs/common';
import { Refusal } from '../../../core/errors/refusal';
import { Housekeeping } from '../../../core/housekeeping.service';
import { AllowancesService } from '../../../core/limits/allowances.service';
import { Mailer } from '../../../core/mail/mailer.service';
import { AccessTokensRepository } from '../infrastructure/access-tokens.repository';
import { SignInCodesRepository } from '../infrastructure/sign-in-codes.repository';
import { UsersRepository } from '../infrastructure/users.repository';
import { codeLetter } from './code-letter';

const codeValidMinutes = 10;
const mostTries = 5;

const codesPerAddress = [
  { name: 'codes per address, hourly', times: 10, perMinutes: 60 },
  { name: 'codes per address, daily', times: 30, perMinutes: 24 * 60 },
];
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
  constructor(
    private readonly codes: SignInCodesRepository,
    private readonly tokens: AccessTokensRepository,
    private readonly users: UsersRepository,
    private readonly allowances: AllowancesService,
    private readonly mailer: Mailer,
    housekeeping: Housekeeping,
  ) {
    housekeeping.add('expired codes', () => codes.removeExpired());
    housekeeping.add('expired tokens', () => tokens.removeExpired());
  }

  async sendCode(email: string, ip: string, language: Language): Promise<CodeReply> {
    await this.allowances.spend(codesPerIp, ip);
    for (const allowance of codesPerAddress) await this.allowances.spend(allowance, email);

    const code = String(randomInt(1_000_000)).padStart(6, '0');
    const salt = randomBytes(16).toString('base64url');
    const codeHash = await hashCode(code, salt);
    // Tries while the mail server is away neither lock the address out nor end its last code.
    const delivery = await this.mailer
      .send(codeLetter(email, code, codeValidMinutes, language))
      .catch(async (error: unknown) => {
        for (const allowance of codesPerAddress) await this.allowances.refund(allowance, email);
        throw error;
      });
    await this.codes.store(email, { salt, codeHash }, codeValidMinutes);
    return { delivery };
  }

  async verify({ email, code }: VerifyRequest, ip: string): Promise<Session> {
    await this.allowances.spend(triesPerIp, ip);
    const stored = await this.codes.takeTry(email, mostTries);
    if (!stored || !(await this.codes.redeem(email, await hashCode(code, stored.salt))))
      throw wrongCode;

    // Display names are public, so this one says nothing about the address.
    const user = await this.users.findOrCreate(email, `Camper ${randomInt(1000, 10_000)}`);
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
    return this.tokens.revoke(token);
  }
}
