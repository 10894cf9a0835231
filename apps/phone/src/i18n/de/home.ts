import type { home as en } from '../en/home';

export const home: typeof en = {
  settings: 'Einstellungen',
  activeCaravan: 'Dein Wohnwagen',
  editCaravan: 'Wohnwagen bearbeiten',
  switchCaravan: 'Wohnwagen wechseln oder anlegen',
  yourCaravans: 'Deine Wohnwagen',
  addCaravan: 'Wohnwagen anlegen',
  emptyMass: 'Leer',
  permittedMass: 'Zulässig',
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
