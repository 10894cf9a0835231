import {
  languages,
  settingsId,
  unitSystems,
  type Language,
  type RecordData,
} from '@caravan/schema';
import { Choice } from '@/components/Choice';
import { useSettings } from '@/hooks/useSettings';
import { useTranslation } from '@/hooks/useTranslation';
import { saveRecord, updateRecord } from '@/store/records';
import { useRecord } from '@/hooks/useRecords';
import { Group } from './Group';

// Each in its own words, so that it can be found from the other.
const languageNames: Record<Language, string> = { en: 'English', de: 'Deutsch' };

export function DisplayGroup() {
  const { t } = useTranslation();
  const { units, language } = useSettings();
  const isStored = useRecord('settings', settingsId) !== undefined;
  const change = (fields: Partial<RecordData<'settings'>>) => {
    if (isStored) updateRecord('settings', settingsId, fields);
    else saveRecord('settings', fields, settingsId);
  };
  return (
    <Group title={t('settings.display')}>
      <Choice
        label={t('settings.units')}
        options={unitSystems.map((value) => ({ value, label: t(`settings.unitSystems.${value}`) }))}
        value={units}
        onChange={(value) => change({ units: value })}
      />
      <Choice
        label={t('settings.language')}
        options={[
          { value: null, label: t('settings.deviceLanguage') },
          ...languages.map((value) => ({ value, label: languageNames[value] })),
        ]}
        value={language}
        onChange={(value) => change({ language: value })}
      />
    </Group>
  );
}
