import { z } from 'zod';
import { idField, textField } from '../fields';
import { zoneCodeField } from './caravan';

export const occupantKinds = ['adult', 'child', 'pet'] as const;
export const mostOccupants = 12;
export const occupantSchema = z.strictObject({
  kind: z.enum(occupantKinds),
  massKg: z.number().min(0.5).max(300),
});
export type Occupant = z.infer<typeof occupantSchema>;

const mostFittings = 200;

export const loadPlanSchema = z.strictObject({
  caravanId: idField,
  name: textField(1, 60),
  /** The car that tows. Without one, the caravan's usual car does. */
  carId: idField.optional(),
  /** Everyone in the car, the driver included. Without an adult, a driver is assumed. */
  occupants: z.array(occupantSchema).max(mostOccupants).optional(),
  /** By fitting: the litres in a tank, or the number of gas bottles. Without one, as usual. */
  levels: z
    .record(idField, z.number().min(0).max(1_000))
    .refine((levels) => Object.keys(levels).length <= mostFittings)
    .optional(),
  /** Tanks that the owner has refused to drain. */
  keptTanks: z.array(idField).max(mostFittings).optional(),
});

export const rackCodes = ['drawbarRack', 'rearRack'] as const;
export type RackCode = (typeof rackCodes)[number];

/** Where an item travels. `caravan` is its zone, which it remembers while it is elsewhere. */
export const itemPlaces = ['caravan', ...rackCodes, 'car', 'home'] as const;
export type ItemPlace = (typeof itemPlaces)[number];

/** Where advice may put an item. `anywhere` is any zone; `rack` also allows the floor at the axle. */
export const placements = ['inside', 'outside', 'anywhere', 'rack', 'fixed'] as const;
export type Placement = (typeof placements)[number];

/** Advice to move an item within the caravan, or to take it out. */
export const adviceKinds = ['move', 'remove'] as const;
export type AdviceKind = (typeof adviceKinds)[number];

export const loadItemSchema = z.strictObject({
  planId: idField,
  zone: zoneCodeField,
  name: textField(1, 60),
  massKg: z.number().min(0.1).max(500),
  qty: z.int().min(1).max(99),
  /** The same as the placement `fixed`. */
  pinned: z.boolean().default(false),
  place: z.enum(itemPlaces).default('caravan'),
  /** Without this or `essential`, the catalogue's value for the item's name applies. */
  placement: z.enum(placements).optional(),
  /** It must come along, in the caravan or the car. */
  essential: z.boolean().optional(),
  /** The advice that the owner has refused for this item. */
  declined: z.array(z.enum(adviceKinds)).max(adviceKinds.length).optional(),
  /** Ticked on the packing list. */
  packed: z.boolean().optional(),
  /** Advice put it in the tail, so it counts against what later advice may put there. */
  advisedToTail: z.boolean().optional(),
});
