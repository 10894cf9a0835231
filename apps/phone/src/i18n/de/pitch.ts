import type { pitch as en } from '../en/pitch';

export const pitch: typeof en = { outOfFive: '{{stars}} von 5 Sternen', tipLine: 'Tipp: {{tip}}' };
