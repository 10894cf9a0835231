import type { map as en } from '../en/map';

export const map: typeof en = {};
