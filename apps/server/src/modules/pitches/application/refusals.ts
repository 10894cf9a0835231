import { areaLimits, pitchLimits } from '@caravan/schema';
import { Refusal } from '../../../core/errors/refusal';

// What is hidden is refused in the same words as what never existed.
export const noSuchPitch = new Refusal(404, {
  en: 'This pitch is not in the directory.',
  de: 'Dieser Platz steht nicht im Verzeichnis.',
});
export const noSuchReview = new Refusal(404, {
  en: 'This review is no longer there.',
  de: 'Diese Bewertung gibt es nicht mehr.',
});
export const notYourPitch = new Refusal(403, {
  en: 'Only the person who added this pitch can edit it. You can suggest a change to its facts.',
  de: 'Nur wer den Platz eingetragen hat, kann ihn bearbeiten. Du kannst andere Angaben vorschlagen.',
});
export const idTaken = new Refusal(409, {
  en: 'Another pitch has this id. Send it again with a new one.',
  de: 'Ein anderer Platz hat diese ID. Bitte mit einer neuen senden.',
});
export const pitchInUse = new Refusal(409, {
  en: 'Others have added reviews, facts or photos, so this pitch stays. You can still edit it.',
  de: 'Andere haben Bewertungen, Angaben oder Fotos ergänzt, deshalb bleibt der Platz. Du kannst ihn weiter bearbeiten.',
});
export const moderatorsOnly = new Refusal(403, {
  en: 'Only moderators can list suggestions. Each pitch shows its own.',
  de: 'Nur Moderatoren sehen die Liste der Vorschläge. Jeder Platz zeigt seine eigenen.',
});
export const stayInFuture = new Refusal(422, {
  en: 'The month of the stay has not begun yet.',
  de: 'Der Monat des Aufenthalts hat noch nicht begonnen.',
});
export const mailboxVoted = new Refusal(409, {
  en: 'You have already voted for this with another address of the same mailbox.',
  de: 'Du hast dafür schon mit einer anderen Adresse desselben Postfachs gestimmt.',
});
export const tooManyPhotos = new Refusal(422, {
  en: `A pitch holds ${pitchLimits.photos} photos at most.`,
  de: `Ein Platz kann höchstens ${pitchLimits.photos} Fotos haben.`,
});
export const unknownPhoto = new Refusal(422, {
  en: 'Upload the photo from this account first.',
  de: 'Bitte lade das Foto zuerst mit diesem Konto hoch.',
});
export const notYourPhoto = new Refusal(403, {
  en: 'You can remove only photos that you added.',
  de: 'Du kannst nur Fotos entfernen, die du hinzugefügt hast.',
});
export const ownVote = new Refusal(422, {
  en: 'You cannot vote for what you wrote yourself.',
  de: 'Für eigene Beiträge kannst du nicht abstimmen.',
});
export const areaTooLarge = new Refusal(422, {
  en: `This area has more than ${areaLimits.pitches} pitches. Zoom in and keep it in parts.`,
  de: `Dieses Gebiet hat mehr als ${areaLimits.pitches} Plätze. Zoome hinein und speichere es in Teilen.`,
});
export const mailboxReviewed = new Refusal(409, {
  en: 'Another account with your mailbox has reviewed this pitch. Sign in with it to change that review.',
  de: 'Ein anderes Konto mit deinem Postfach hat diesen Platz schon bewertet. Melde dich damit an, um die Bewertung zu ändern.',
});
