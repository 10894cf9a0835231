import type { pitches as en } from '../en/pitches';

export const pitches: typeof en = {};
