import { languageOf } from '@caravan/schema';
import { useTranslation } from 'react-i18next';
import { formatterFor, type Formatter } from '../services/formatter';
import { useSettings } from './useSettings';

/** Numbers, quantities and dates in the user's language and units. */
export function useFormat(): Formatter {
  return formatterFor(languageOf(useTranslation().i18n.language), useSettings().units);
}
