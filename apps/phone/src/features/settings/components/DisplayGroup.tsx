import { languages, unitSystems, type Language } from '@caravan/schema';
import { Choice } from '@/components/Choice';
import { changeSettings, useSettings } from '@/hooks/useSettings';
import { useTranslation } from '@/hooks/useTranslation';
import { Group } from './Group';

// Each in its own words, so that it can be found from the other.
const languageNames: Record<Language, string> = { en: 'English', de: 'Deutsch' };

export function DisplayGroup() {
  const { t } = useTranslation();
  const { units, language } = useSettings();
  return (
    <Group title={t('settings.display')}>
      <Choice
        label={t('settings.units')}
        options={unitSystems.map((value) => ({ value, label: t(`settings.unitSystems.${value}`) }))}
        value={units}
        onChange={(value) => changeSettings({ units: value })}
      />
      <Choice
        label={t('settings.language')}
        options={[
          { value: null, label: t('settings.deviceLanguage') },
          ...languages.map((value) => ({ value, label: languageNames[value] })),
        ]}
        value={language}
        onChange={(value) => changeSettings({ language: value })}
      />
    </Group>
  );
}
