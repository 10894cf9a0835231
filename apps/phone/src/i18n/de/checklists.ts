import type { checklists as en } from '../en/checklists';

export const checklists: typeof en = {};
