// Socket errors, and PostgreSQL's classes for lost connections, exhausted resources and shutdown.
const outageCode = /^(ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH|08|53|57P)/;
const outageMessage = /^(Connection terminated|timeout exceeded|Client has encountered)/;

/** Whether the same request is likely to work once the database is back. */
export function isDatabaseOutage(error: unknown): boolean {
  if (typeof error !== 'object' || error === null) return false;
  const { code = '', message = '', cause } = error as Partial<NodeJS.ErrnoException>;
  return outageCode.test(code) || outageMessage.test(message) || isDatabaseOutage(cause);
}
