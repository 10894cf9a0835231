import { z } from 'zod';
import { idField, textField } from '../fields';
import { zoneCodeField } from './caravan';

export const loadPlanSchema = z.strictObject({ caravanId: idField, name: textField(1, 60) });

/** Where an item travels. One in the car or at home remembers its zone and weighs nothing here. */
export const itemPlaces = ['caravan', 'car', 'home'] as const;
export type ItemPlace = (typeof itemPlaces)[number];

export const loadItemSchema = z.strictObject({
  planId: idField,
  zone: zoneCodeField,
  name: textField(1, 60),
  massKg: z.number().min(0.1).max(500),
  qty: z.int().min(1).max(99),
  pinned: z.boolean().default(false),
  place: z.enum(itemPlaces).default('caravan'),
  /** Advice put it in the tail, so it counts against what later advice may put there. */
  advisedToTail: z.boolean().optional(),
});
