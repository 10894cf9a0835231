import type { settings as en } from '../en/settings';

export const settings: typeof en = {
  title: 'Einstellungen',
  account: 'Konto',
  email: 'E-Mail-Adresse',
  displayName: 'Anzeigename',
  displayNameHint: 'Andere sehen ihn bei deinen Bewertungen und geteilten Reisen.',
  changeName: 'Namen ändern',
  display: 'Einheiten und Sprache',
  units: 'Einheiten',
  unitSystems: { metric: 'Metrisch (kg, km)', imperial: 'Imperial (lb, mi)' },
  language: 'Sprache',
  deviceLanguage: 'Automatisch',
  data: 'Deine Daten',
  syncNow: 'Jetzt synchronisieren',
  export: {
    action: 'Daten exportieren',
    hint: 'Der Export ist eine ZIP-Datei mit allem, was über dich gespeichert ist: deine Daten, deine Fotos und deine Routen als GPX. Er braucht eine Verbindung und kann groß sein.',
    notWritten: 'Der Export ließ sich nicht speichern. Gib Speicher frei und versuche es erneut.',
  },
  more: 'Mehr',
  signOut: {
    action: 'Abmelden',
    title: 'Von diesem Gerät abmelden?',
    message:
      'Deine Daten bleiben in deinem Konto und werden von diesem Gerät entfernt. Ungespeicherte Entwürfe und die Kalibrierung der Wasserwaage gehen verloren.',
    unsentTitle_one: '{{count}} Änderung ist noch nicht gesendet',
    unsentTitle_other: '{{count}} Änderungen sind noch nicht gesendet',
    unsentMessage:
      'Deine Daten bleiben auf diesem Gerät, für andere Konten unsichtbar. Melde dich hier wieder an, um den Rest zu senden. Bis dahin fehlt er auf deinen anderen Geräten.',
    anyway: 'Trotzdem abmelden',
  },
  erase: {
    open: 'Konto löschen',
    title: 'Dein Konto löschen?',
    removed:
      'Wohnwagen, Ladepläne, Wartung, Checklisten, Tagebuch, geteilte Reisen und Fotos werden vom Server und von diesem Gerät entfernt, von deinen anderen Geräten bei der nächsten Verbindung.',
    kept: 'Deine Bewertungen und die Plätze, die du eingetragen hast, bleiben ohne deinen Namen erhalten.',
    exportFirst: 'Wenn du eine Kopie behalten willst, exportiere vorher deine Daten.',
    understood: 'Mir ist klar, dass sich das nicht rückgängig machen lässt',
    action: 'Endgültig löschen',
    done: 'Dein Konto wurde gelöscht.',
  },
  credits: {
    title: 'Lizenzen und Datenquellen',
    data: 'Daten',
    software: 'Software und Schrift',
    noText: 'Dieses Paket nennt seine Lizenz, enthält aber keinen Lizenztext.',
    osm: {
      name: '© OpenStreetMap-Mitwirkende',
      terms:
        'Importierte Plätze, Umrisse der Seen und Zeitzonen, unter der Open Database License (ODbL)',
    },
    naturalEarth: { name: 'Natural Earth', terms: 'Umrisse und Straßen auf der Karte, gemeinfrei' },
    geoNames: { name: 'GeoNames', terms: 'Ortsnamen auf der Karte, unter CC BY 4.0' },
    cldr: { name: 'Unicode CLDR', terms: 'Ländernamen, unter der Unicode-Lizenz' },
    noaa: {
      name: 'NOAA und British Geological Survey',
      terms: 'World Magnetic Model 2025 und die Sonnenformeln der NOAA, gemeinfrei',
    },
  },
};
