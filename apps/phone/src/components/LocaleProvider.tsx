import { useLayoutEffect, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { LocaleContext } from '@/hooks/locale';
import { useSettings } from '@/hooks/useSettings';
import { deviceLanguage, i18n } from '@/i18n';
import { formatterFor } from '@/services/formatter';

/** Follows the account's language and units. */
export function LocaleProvider({ children }: PropsWithChildren) {
  const settings = useSettings();
  const language = settings.language ?? deviceLanguage;
  const { t } = useTranslation(undefined, { lng: language, bindI18n: false });
  const format = formatterFor(language, settings.units);
  useLayoutEffect(() => void i18n.changeLanguage(language), [language]);
  return <LocaleContext value={{ t, format }}>{children}</LocaleContext>;
}
