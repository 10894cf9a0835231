import type { home as en } from '../en/home';

export const home: typeof en = {
  settings: 'Einstellungen',
  editCaravan: 'Wohnwagen bearbeiten',
  switchCaravan: 'Wohnwagen wechseln oder anlegen',
  yourCaravans: 'Deine Wohnwagen',
  addCaravan: 'Wohnwagen anlegen',
  masses: 'Leer {{empty}} · Zulässig {{permitted}}',
  today: {
    title: 'Heute',
    nextStop: 'Nächster Halt · {{date}}',
    navigate: 'Hinfahren',
    tripSince: 'Unterwegs seit {{date}}',
  },
  next: {
    pack: { title: 'Als Nächstes: packen', detail: 'Sieh, ob dein Gespann sicher fährt' },
    tasks: {
      title: 'Als Nächstes: Termine planen',
      detail: 'Übliche Aufgaben bestätigen und erinnert werden',
    },
    leave: { title: 'Als Nächstes: startklar machen', detail: 'Punkt für Punkt bis zur Kupplung' },
  },
  tools: {
    load: { title: 'Ladeplaner', detail: 'Sicher packen' },
    sun: { title: 'Sonnenstand', detail: 'Solar oder Schatten' },
    pitches: { title: 'Platz finden', detail: 'Sterne und Tipps' },
    checklists: { title: 'Checklisten', detail: 'Abfahrt, Ankunft' },
    level: { title: 'Wasserwaage', detail: 'Gerade stehen' },
    satellite: { title: 'Satellitenfinder', detail: 'Schüssel ausrichten' },
    maintenance: { title: 'Wartung', detail: 'Termine, Verlauf' },
    diary: { title: 'Reisetagebuch', detail: 'Reisen und Fotos' },
  },
};
