import { sql, type SQL } from 'drizzle-orm';

/**
 * One mailbox is one person, under all the addresses that reach it: `name+tag@` everywhere, and at
 * Gmail also with dots in the name or under its older domain.
 */
export function mailboxOf(email: SQL): SQL<string> {
  const name = sql`split_part(split_part(${email}, '@', 1), '+', 1)`;
  const domain = sql`split_part(${email}, '@', 2)`;
  return sql`case when ${domain} in ('gmail.com', 'googlemail.com')
    then replace(${name}, '.', '') || '@gmail.com' else ${name} || '@' || ${domain} end`;
}

/** Whether `account` is this user's, or another account of the user's mailbox. */
export function isSamePerson(account: SQL, userId: string | SQL): SQL {
  return sql`${account} in (select alias.id from users as own
    join users as alias using (mailbox) where own.id = ${userId})`;
}
