import type { caravans as en } from '../en/caravans';

export const caravans: typeof en = {};
