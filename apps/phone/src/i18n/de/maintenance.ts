import type { maintenance as en } from '../en/maintenance';

export const maintenance: typeof en = {};
