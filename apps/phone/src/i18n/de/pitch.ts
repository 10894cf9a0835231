import type { pitch as en } from '../en/pitch';

export const pitch: typeof en = {};
