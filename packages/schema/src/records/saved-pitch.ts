import { z } from 'zod';
import { idField, latitudeField, longitudeField, textField } from '../fields';

/** Holds enough of the pitch to list it with no signal. */
export const savedPitchSchema = z.strictObject({
  pitchId: idField,
  name: textField(1, 200),
  lat: latitudeField,
  lon: longitudeField,
});
