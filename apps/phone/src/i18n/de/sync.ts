import type { sync as en } from '../en/sync';

export const sync: typeof en = {};
