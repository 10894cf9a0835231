import type { loading as en } from '../en/loading';

export const loading: typeof en = {};
