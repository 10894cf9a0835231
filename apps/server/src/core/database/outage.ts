// Socket errors, and PostgreSQL's codes for lost connections, exhausted resources, shutdown, and a
// former primary that now only reads.
const outageCode = /^(ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOST|ENET|08|53|57P|25006)/;
const outageMessage = /^(Connection terminated|timeout exceeded|Client (has|was) |Query read time)/;
// A deadlock, or a row whose account was deleted while the request ran.
const collisionCode = /^(40001|40P01|23503)$/;

/** Drizzle wraps the driver's error. */
function causesOf(error: unknown): Partial<NodeJS.ErrnoException>[] {
  if (typeof error !== 'object' || error === null) return [];
  return [error, ...causesOf((error as Error).cause)];
}

/** Whether the same request is likely to work once the database is back. */
export function isDatabaseOutage(error: unknown): boolean {
  return causesOf(error).some(
    ({ code = '', message = '' }) => outageCode.test(code) || outageMessage.test(message),
  );
}

/** Whether the write was rolled back because of another one at the same moment. */
export function isWriteCollision(error: unknown): boolean {
  return causesOf(error).some(({ code = '' }) => collisionCode.test(code));
}
