import { Refusal } from '../../../core/errors/refusal';

export const noSuchTrip = new Refusal(404, {
  en: 'This trip is no longer shared.',
  de: 'Diese Reise wird nicht mehr geteilt.',
});
export const tripNotSynced = new Refusal(404, {
  en: 'This trip is not in your account yet. Let it sync, then try again.',
  de: 'Diese Reise ist noch nicht in deinem Konto. Warte die Synchronisierung ab und versuche es erneut.',
});
export const tripChanged = new Refusal(409, {
  en: 'The trip has changed since this preview. Look at the new preview, then share it.',
  de: 'Die Reise hat sich seit dieser Vorschau geändert. Sieh dir die neue Vorschau an und teile sie dann.',
});
export const tripIdTaken = new Refusal(409, {
  en: 'Another account has shared a trip with this id. Create the trip anew to share it.',
  de: 'Ein anderes Konto hat eine Reise mit dieser ID geteilt. Lege die Reise neu an, um sie zu teilen.',
});
export const tripTooLarge = new Refusal(422, {
  en: 'This trip has too much text or too many route points to share. Split it into shorter trips.',
  de: 'Diese Reise hat zu viel Text oder zu viele Routenpunkte zum Teilen. Teile sie in kürzere Reisen auf.',
});
