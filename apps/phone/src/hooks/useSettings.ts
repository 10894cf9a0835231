import { settingsId, settingsSchema, type RecordData } from '@caravan/schema';
import { useRecord } from './useRecords';

const defaultSettings = settingsSchema.parse({});

export function useSettings(): RecordData<'settings'> {
  return useRecord('settings', settingsId) ?? defaultSettings;
}
