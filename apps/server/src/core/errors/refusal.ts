import type { Localized } from '@caravan/schema';

/** Ends a request with a status and a message that its sender can act on. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly wording: Localized,
    readonly retryAfterSeconds?: number,
    /** Further fields of the reply, for a program to act on. */
    readonly details?: object,
  ) {
    super(wording.en);
  }
}
