import type { photos as en } from '../en/photos';

export const photos: typeof en = {
  title: 'Fotos',
  used: '{{used}} von {{max}}',
  position: 'Foto {{number}} von {{total}}',
  previous: 'Vorheriges Foto',
  next: 'Nächstes Foto',
  remove: 'Foto {{number}} entfernen',
  from: { camera: 'Foto aufnehmen', library: 'Fotos auswählen' },
  problem: {
    denied:
      'Die App darf Kamera oder Fotos nicht nutzen. Erlaube es in den Einstellungen deines Geräts oder mach ohne Fotos weiter.',
    noCamera: 'Dieses Gerät hat keine Kamera. Wähle stattdessen ein Foto aus.',
    unreadable: 'Eine Datei war nicht als Foto lesbar und wurde ausgelassen. Nimm JPEG oder PNG.',
    tooLarge: 'Ein Foto ist auch verkleinert größer als 5 MB und wurde ausgelassen.',
    tooMany: 'Es ist Platz für {{max}} Fotos. Die übrigen wurden ausgelassen.',
    notStored:
      'Ein Foto ließ sich auf diesem Gerät nicht speichern. Gib Speicher frei und füge es noch einmal hinzu.',
  },
  giveUp: 'Nicht mehr hochladen',
  giveUpEffect_one: 'Das abgelehnte Platzfoto wird aus dieser App entfernt.',
  giveUpEffect_other: 'Die {{count}} abgelehnten Platzfotos werden aus dieser App entfernt.',
  fileGone: 'Die Datei ist nicht mehr auf diesem Gerät.',
  uploading_one: '{{count}} Foto wird hochgeladen',
  uploading_other: '{{count}} Fotos werden hochgeladen',
  waiting_one: '{{count}} Foto wartet. Es wird hochgeladen, sobald der Server erreichbar ist.',
  waiting_other:
    '{{count}} Fotos warten. Sie werden hochgeladen, sobald der Server erreichbar ist.',
  refused_one: '{{count}} Foto wurde nicht hochgeladen. {{reason}}',
  refused_other: '{{count}} Fotos wurden nicht hochgeladen. {{reason}}',
};
