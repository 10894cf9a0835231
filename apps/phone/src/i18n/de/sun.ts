import type { sun as en } from '../en/sun';

export const sun: typeof en = {};
