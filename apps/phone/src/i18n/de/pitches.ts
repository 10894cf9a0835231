import type { pitches as en } from '../en/pitches';

export const pitches: typeof en = {
  types: { campsite: 'Campingplatz', aire: 'Stellplatz', free: 'Kostenlos' },
  facilities: {
    power: 'Strom',
    water: 'Wasser',
    toilets: 'WC',
    showers: 'Duschen',
    waste: 'Entsorgung',
    wifi: 'WLAN',
    dogs: 'Hunde',
  },
  fit: {
    fits: 'Gespanne bis {{limit}}',
    lengthUnknown: 'Wohnwagen erlaubt, Länge unbekannt',
    unknown: 'Unbekannt, ob Wohnwagen passen',
    tooLong: 'Zu kurz: bis {{limit}}',
    noCaravans: 'Keine Wohnwagen',
  },
  reviews_one: '{{shown}} Bewertung',
  reviews_other: '{{shown}} Bewertungen',
  noReviews: 'Noch keine Bewertung',
  save: 'Platz merken',
  unsave: 'Aus der Merkliste entfernen',
  offline: 'Offline – zuletzt geladene Plätze werden angezeigt',
  osmCredit: 'Enthält Daten © OpenStreetMap-Mitwirkende',
};
