import { z } from 'zod';
import { dateField, idField, latitudeField, longitudeField, textField } from '../fields';

/** Holds enough of the pitch to list it with no signal. */
export const savedPitchSchema = z.strictObject({
  pitchId: idField,
  name: textField(1, 200),
  lat: latitudeField,
  lon: longitudeField,
});

export const pitchListSchema = z.strictObject({ name: textField(1, 60) });

/** A pitch in a list. Its id derives from both, so two devices that add it make one. */
export const plannedStaySchema = savedPitchSchema.extend({
  listId: idField,
  arrival: dateField.nullable().default(null),
  departure: dateField.nullable().default(null),
  /** The booking's number, the pitch's, what was agreed. */
  note: textField(0, 2000).default(''),
});
