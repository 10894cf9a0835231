import type { diary as en } from '../en/diary';

export const diary: typeof en = {};
