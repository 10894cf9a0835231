import { timestamp } from 'drizzle-orm/pg-core';

/** To the millisecond, so that it survives the trip through a cursor. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 }).notNull().defaultNow();
