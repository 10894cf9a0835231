import { domainToASCII } from 'node:url';

/** As accounts and mail servers know it, whichever way an international domain was written. */
export function storedAddress(email: string): string {
  return email.replace(/[^@]+$/, (domain) => domainToASCII(domain) || domain);
}
