import type { satellite as en } from '../en/satellite';

export const satellite: typeof en = {};
