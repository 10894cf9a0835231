import { z } from 'zod';
import { dateField, idField, textField } from '../fields';

export const tripSchema = z.strictObject({
  title: textField(1, 120),
  startDate: dateField,
  endDate: dateField.nullable().default(null),
});

export const diaryEntrySchema = z.strictObject({
  tripId: idField,
  date: dateField,
  pitchId: idField.nullable().default(null),
  text: textField(0, 20_000).default(''),
  photoKeys: z.array(idField).max(20).default([]),
});
