import type { level as en } from '../en/level';

export const level: typeof en = {};
