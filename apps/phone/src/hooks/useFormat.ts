import { useContext } from 'react';
import type { Formatter } from '@/services/formatter';
import { LocaleContext } from './locale';

/** Numbers, quantities and dates in the user's language and units. */
export const useFormat = (): Formatter => useContext(LocaleContext).format;
