import type { Fields } from '@caravan/rules';

/** The last change to a field. */
export interface FieldWrite {
  /** The record's stamp after it, and the device that made it. */
  updatedAt: string;
  deviceId: string;
  /** When the user made it. */
  at: string;
  /** A digest of the value that it replaced. */
  was?: string;
  /** The stamp of the last push without a base that vouched for this value. */
  asOf?: string;
}

/** How much of an edit has been applied: its fields up to a stamp, and its counter and members. */
export interface AppliedEdit {
  id: string;
  until: string;
  from: Fields;
}

/** A record that was split from this one while this one had the stamp `sourceAt`. */
export interface Part {
  id: string;
  deviceId: string;
  sourceAt: string;
}

/** What merging must remember of a record. Without any, all its fields date from its revision. */
export interface MergeState {
  /** Stands for every field that `fields` lacks. */
  origin?: FieldWrite;
  fields?: Record<string, FieldWrite>;
  /** Fields that the record's maker did not choose. Until changed they conflict with nothing. */
  defaults?: string[];
  /** By device, like `lastSent`. */
  applied?: Record<string, AppliedEdit>;
  parts?: Part[];
  /** Of a counted record of which none is left, in case another device has added some. */
  masses?: Fields;
}
