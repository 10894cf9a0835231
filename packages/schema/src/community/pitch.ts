import { z } from 'zod';
import { idField, instantField, latitudeField, longitudeField, textField } from '../fields';
import { saying } from '../problems';
import { reviewSchema } from './review';
import { aspects } from './stay';

export const pitchLimits = { nameLength: 120, descriptionLength: 2000, photos: 10 } as const;

export const pitchTypes = ['campsite', 'aire', 'free'] as const;
export type PitchType = (typeof pitchTypes)[number];

export const facilities = [
  'power',
  'water',
  'toilets',
  'showers',
  'waste',
  'wifi',
  'dogs',
  'pool',
  'wheelchair',
] as const;
export type Facility = (typeof facilities)[number];

/** People type "example.com". Only http and https pass, since the app opens the address. */
export const websiteField = textField(1, 300)
  .overwrite((address) =>
    /^[a-z][a-z+-]*:/i.test(address)
      ? address.replace(/^https?:/i, (scheme) => scheme.toLowerCase())
      : `https://${address}`,
  )
  .refine(
    (address) =>
      address.length <= 300 && /^https?:\/\/[^\s/@.]+(\.[^\s/@.]+)+([/?#]\S*)?$/.test(address),
    saying({
      en: 'Enter a web address such as example.com.',
      de: 'Bitte eine Webadresse wie example.com eingeben.',
    }),
  );

/** As people write it. Only digits and their usual separators pass, since the app dials it. */
export const phoneField = textField(1, 40).refine(
  (number) => /^\(?\+?[\d ()./-]+$/.test(number) && /^(\D*\d){5,17}\D*$/.test(number),
  saying({
    en: 'Enter a phone number such as +39 045 123 4567.',
    de: 'Bitte eine Telefonnummer wie +39 045 123 4567 eingeben.',
  }),
);

/** `no` is first come, first served. */
export const reservations = ['required', 'recommended', 'possible', 'no'] as const;

const yesOrNo = z.boolean().nullable();

/** Null is "not known", which is never shown as yes or as no. */
export const pitchFactsSchema = z.strictObject({
  caravansAllowed: yesOrNo,
  /** The longest outfit, car and caravan together, that can get in. */
  maxLengthM: z.number().min(3).max(30).nullable(),
  power: yesOrNo,
  water: yesOrNo,
  toilets: yesOrNo,
  showers: yesOrNo,
  waste: yesOrNo,
  wifi: yesOrNo,
  dogs: yesOrNo,
  pool: yesOrNo,
  wheelchair: yesOrNo,
  /** The official classification, not the campers' rating. */
  stars: z.int().min(1).max(5).nullable(),
  /** How many outfits and tents it has room for. */
  capacity: z.int().min(1).max(10_000).nullable(),
  reservation: z.enum(reservations).nullable(),
  maxStayNights: z.int().min(1).max(365).nullable(),
  /** The strongest hook-up. */
  amperes: z.number().min(1).max(63).nullable(),
  /** As the site words it, such as "18 EUR a night". The server reads `listedPrice` from it. */
  price: textField(1, 120).nullable(),
  /** Such as "Apr 01-Oct 31". The server reads `open` from it. */
  season: textField(1, 120).nullable(),
  address: textField(1, 200).nullable(),
  phone: phoneField.nullable(),
  website: websiteField.nullable(),
});
export type PitchFacts = z.infer<typeof pitchFactsSchema>;
export type FactName = keyof PitchFacts;
export const factNames = pitchFactsSchema.keyof().options;

export const unknownFacts = Object.fromEntries(factNames.map((name) => [name, null])) as Readonly<
  Record<FactName, null>
>;

/**
 * `PATCH /pitches/:id/facts` → PitchDetail. A fact's present value confirms it. Another is applied
 * if the fact is in `editableFacts` or someone else has suggested it, and else is a suggestion.
 */
export const factsChangeSchema = pitchFactsSchema.partial();
export type FactsChange = z.infer<typeof factsChangeSchema>;

const editable = {
  name: textField(1, pitchLimits.nameLength),
  lat: latitudeField,
  lon: longitudeField,
  type: z.enum(pitchTypes),
  description: textField(0, pitchLimits.descriptionLength),
  facts: factsChangeSchema,
};

/** `POST /pitches` → PitchDetail. */
export const pitchInputSchema = z.strictObject({
  ...editable,
  /** Chosen by the app, so that sending the same form again does not add a second pitch. */
  id: idField.optional(),
  description: editable.description.default(''),
  facts: editable.facts.default({}),
  photoKeys: z.array(idField).max(pitchLimits.photos).default([]),
});
export type PitchInput = z.infer<typeof pitchInputSchema>;

/**
 * `PATCH /pitches/:id` → PitchDetail, where `canEdit`.
 * `DELETE /pitches/:id` → 204 for its creator; a 409 once someone else has added to it.
 */
export const pitchChangeSchema = z.strictObject(editable).partial();
export type PitchChange = z.infer<typeof pitchChangeSchema>;

/**
 * `POST /pitches/:id/photos` → PitchDetail, with a key from `POST /media`; safe to repeat.
 * `DELETE /pitches/:id/photos/:photoKey` → PitchDetail, for a key in `removablePhotoKeys`.
 */
export const pitchPhotoInputSchema = z.strictObject({ photoKey: idField });
export type PitchPhotoInput = z.infer<typeof pitchPhotoInputSchema>;

/** `osm` must be credited to OpenStreetMap, and `sample` is made up for the demo. */
export const pitchSources = ['community', 'osm', 'sample'] as const;
export type PitchSource = (typeof pitchSources)[number];

/** For one night, in whole units of the currency: 38.5 is €38.50. */
export const nightlyPriceSchema = z.object({ amount: z.number(), currency: z.string() });
export type NightlyPrice = z.infer<typeof nightlyPriceSchema>;

/** Days of any year as `MM-DD`, both included. `from` is after `to` across New Year. */
export const openSpanSchema = z.object({ from: z.string(), to: z.string() });
export type OpenSpan = z.infer<typeof openSpanSchema>;

/** What the server works out about a pitch. Copies that 0.2.0 left on a device have none of it. */
const workedOutSchema = z.object({
  /** From the address, or else the nearest town. */
  town: z.string().nullable().default(null),
  /** An ISO 3166 code such as `IT`. */
  country: z.string().nullable().default(null),
  /** In other languages, former and official ones. Searches match these too. */
  otherNames: z.array(z.string()).default([]),
  /** `facts.season` as dates. Null if it is unknown or names none. */
  open: z.array(openSpanSchema).nullable().default(null),
  /** `facts.price` as an amount. */
  listedPrice: nightlyPriceSchema.nullable().default(null),
  /** What reviewers typically paid. */
  paidPrice: nightlyPriceSchema.nullable().default(null),
  /** The longest outfit that a reviewer got in with. */
  confirmedLengthM: z.number().nullable().default(null),
  topTipAuthorId: idField.nullable().default(null),
});
export const nothingWorkedOut = workedOutSchema.parse({});

export const pitchSchema = z.object({
  id: idField,
  /** Null if it was imported or its creator has left. */
  creatorId: idField.nullable(),
  source: z.enum(pitchSources),
  name: z.string(),
  lat: z.number(),
  lon: z.number(),
  type: z.enum(pitchTypes),
  description: z.string(),
  facts: pitchFactsSchema,
  ...workedOutSchema.shape,
  photoKeys: z.array(idField),
  /** The plain mean; 0 without reviews. */
  avgRating: z.number(),
  reviewCount: z.int(),
  /** The text of the most helpful tip. */
  topTip: z.string().nullable(),
  /** Only its creator and moderators can open a hidden pitch. */
  hidden: z.boolean(),
});
export type Pitch = z.infer<typeof pitchSchema>;

/** The mean stars of the latest reviews that gave any. */
const aspectRatingsSchema = z.partialRecord(z.enum(aspects), z.number());
export type AspectRatings = z.infer<typeof aspectRatingsSchema>;

const suggestionSchema = z.object({
  fact: z.enum(factNames),
  /** To second it, send this. */
  change: factsChangeSchema,
  /** A suggested season as dates. */
  open: z.array(openSpanSchema).nullable(),
  suggestedAt: instantField,
  isOwn: z.boolean(),
});
export type Suggestion = z.infer<typeof suggestionSchema>;

/** `GET /pitches/:id`. Moderators list those that have suggestions at `GET /pitches/suggestions`. */
export const pitchDetailSchema = pitchSchema.extend({
  creatorName: z.string().nullable(),
  /** Such as `way/330823764`. */
  osmId: z.string().nullable(),
  /** Set if an import found it to repeat that pitch, which now has its reviews. Open that one. */
  mergedInto: idField.nullable().default(null),
  /** How many reviews gave one star, two stars and so on. */
  histogram: z.array(z.int()).length(5),
  tipCount: z.int(),
  aspectRatings: aspectRatingsSchema.default({}),
  /** When a camper last entered or confirmed each fact. */
  confirmedAt: z.partialRecord(z.enum(factNames), instantField).default({}),
  suggestions: z.array(suggestionSchema).default([]),
  myReview: reviewSchema.nullable(),
  /** The caller's review was hidden. A new one is hidden too, even after deleting that one. */
  reviewStaysHidden: z.boolean().default(false),
  /** For its creator and for moderators. */
  canEdit: z.boolean(),
  /** Those that are unknown or that the caller filled in; all of them where `canEdit`. */
  editableFacts: z.array(z.enum(factNames)),
  removablePhotoKeys: z.array(idField),
  createdAt: instantField,
  updatedAt: instantField,
});
export type PitchDetail = z.infer<typeof pitchDetailSchema>;
