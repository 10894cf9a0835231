import { settingsId, settingsSchema, type RecordData } from '@caravan/schema';
import { liveData, saveRecord, updateRecord } from '@/store/records';
import { useRecord } from './useRecords';

const defaultSettings = settingsSchema.parse({});

export function useSettings(): RecordData<'settings'> {
  return useRecord('settings', settingsId) ?? defaultSettings;
}

export function changeSettings(fields: Partial<RecordData<'settings'>>): void {
  if (liveData('settings', settingsId)) updateRecord('settings', settingsId, fields);
  else saveRecord('settings', fields, settingsId);
}
