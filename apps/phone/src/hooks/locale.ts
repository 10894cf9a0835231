import type { TFunction } from 'i18next';
import { createContext } from 'react';
import { deviceLanguage, i18n } from '@/i18n';
import { formatterFor, type Formatter } from '@/services/formatter';

export interface Locale {
  t: TFunction;
  format: Formatter;
}

/** One subscription serves all: react-i18next's hook copies the i18n instance for each caller. */
export const LocaleContext = createContext<Locale>({
  t: i18n.getFixedT(deviceLanguage),
  format: formatterFor(deviceLanguage, 'metric'),
});
