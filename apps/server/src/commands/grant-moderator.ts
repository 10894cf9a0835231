import { emailField } from '@caravan/schema';
import type { Config } from '../core/config/config';
import { OperatorError } from '../core/errors/operator-error';
import { AccountsService } from '../modules/accounts/application/accounts.service';
import { withServices } from './with-services';

export async function grantModerator(
  config: Config,
  address: string,
  isModerator: boolean,
): Promise<void> {
  const email = emailField.safeParse(address).data;
  if (!email) throw new OperatorError(`"${address}" is not an e-mail address.`);
  // A mistyped address must not become a moderator's account for whoever owns it.
  const isKnown = await withServices(config, (services) =>
    services.get(AccountsService).setModerator(email, isModerator),
  );
  if (!isKnown)
    throw new OperatorError(`No account has the address ${email}. Sign in with it once first.`);
  console.log(`${email} is ${isModerator ? 'now' : 'no longer'} a moderator.`);
}
