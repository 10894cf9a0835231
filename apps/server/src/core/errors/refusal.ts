import type { Localized } from '@caravan/schema';

/** Ends a request with a status and a message that its sender can act on. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly wording: Localized,
    readonly retryAfterSeconds?: number,
  ) {
    super(wording.en);
  }
}
