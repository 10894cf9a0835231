import { useContext } from 'react';
import { LocaleContext, type Locale } from './locale';

export const useTranslation = (): Pick<Locale, 't'> => useContext(LocaleContext);
