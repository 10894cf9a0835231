import type { moderation as en } from '../en/moderation';

export const moderation: typeof en = {};
