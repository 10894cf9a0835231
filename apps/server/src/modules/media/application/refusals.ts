import { Refusal } from '../../../core/errors/refusal';
import { pictureLimits } from '../infrastructure/render-photo';

const { megapixels, megapixelsUnpackedWhole, sidePx } = pictureLimits;

export const noFile = new Refusal(422, {
  en: 'Send one photo as multipart form data, in a field named “file”.',
  de: 'Bitte ein Foto als Multipart-Formular im Feld „file“ senden.',
});

export const tooLarge = new Refusal(413, {
  en: 'This photo is larger than 5 MB. Choose a smaller one.',
  de: 'Dieses Foto ist größer als 5 MB. Bitte wähle ein kleineres.',
});

export const notAPhoto = new Refusal(422, {
  en: `This file cannot be read as a photo. Use a complete JPEG, PNG or WebP image of up to ${megapixels} megapixels (${megapixelsUnpackedWhole} if WebP or progressive) and ${sidePx} pixels a side.`,
  de: `Diese Datei ist nicht als Foto lesbar. Bitte nimm ein vollständiges JPEG-, PNG- oder WebP-Bild mit höchstens ${megapixels} Megapixeln (${megapixelsUnpackedWhole} bei WebP oder progressiver Kodierung) und ${sidePx} Pixeln Seitenlänge.`,
});

export const keyTaken = new Refusal(409, {
  en: 'This photo key is taken. Add the photo again.',
  de: 'Dieser Foto-Schlüssel ist vergeben. Bitte füge das Foto noch einmal hinzu.',
});

export const noSuchPhoto = new Refusal(404, {
  en: 'This photo is not available.',
  de: 'Dieses Foto ist nicht verfügbar.',
});

export const storeAway = new Refusal(503, {
  en: 'The server cannot reach its photo storage. Try again in a moment.',
  de: 'Der Server erreicht seinen Fotospeicher nicht. Bitte gleich noch einmal versuchen.',
});

export const overQuota = (quotaMb: number) =>
  new Refusal(403, {
    en: `Your ${quotaMb} MB of photo storage is full. Remove photos that you no longer need.`,
    de: `Deine ${quotaMb} MB Fotospeicher sind voll. Entferne Fotos, die du nicht mehr brauchst.`,
  });

const retryAfterSeconds = 10;

export const tooManyAtOnce = new Refusal(
  429,
  {
    en: 'Too many photos are being sent at once. Send this one again when the others have arrived.',
    de: 'Es werden zu viele Fotos auf einmal gesendet. Sende dieses erneut, wenn die anderen angekommen sind.',
  },
  retryAfterSeconds,
);

export const serverBusy = new Refusal(
  503,
  {
    en: 'The server is busy with other photos. Try again in a moment.',
    de: 'Der Server ist mit anderen Fotos ausgelastet. Bitte gleich noch einmal versuchen.',
  },
  retryAfterSeconds,
);
