import type { sun as en } from '../en/sun';

export const sun: typeof en = {
  title: 'Sonnenstand',
  here: 'Sonne hier',
  date: 'Datum',
  mode: 'Ausrichten für',
  modes: { solar: 'Solar', shade: 'Schatten' },
  hint: 'Halte das Handy in Richtung der Deichsel',
  dial: 'Kompass mit dem Wohnwagen, seinem Schatten und der Sonnenbahn',
  nowMark: 'jetzt',
  polarNight: {
    title: 'Keine Sonne',
    detail: 'Polarnacht: Die Sonne bleibt unter dem Horizont. Stell dich hin, wie du magst.',
  },
  flatPanel: {
    title: 'Richtung egal',
    detail:
      'Einem flachen Dachmodul bringt Drehen nichts. Für ein seitliches oder mobiles Modul wähle unten die Seite.',
  },
  worth: {
    flatPanel: 'Die Sonne im Tageslauf',
    shade: 'Schatten am Vorzelt',
    solar: 'Anteil am besten Ertrag',
  },
  spell: {
    allDay: 'Ganztags',
    none: 'Keiner',
    until: 'Bis {{to}}',
    from: 'Ab {{from}}',
    between: '{{from}}–{{to}}',
  },
  timeOfDay: 'Uhrzeit',
  sunAt: '{{time}} · {{azimuth}}° · {{elevation}}° hoch',
  thisWay: 'So herum',
  reversed: 'Umgedreht',
  suggested: 'Empfohlen',
  hours: '{{value}} h',
  percent: '{{value}} %',
  verdict: {
    thisWay: 'So herum steht er besser.',
    reversed: 'Andersherum steht er besser.',
    equal: 'Beide Richtungen sind etwa gleich gut.',
  },
  figures: {
    sunrise: 'Aufgang',
    noon: 'Höchststand',
    sunset: 'Untergang',
    azimuthNow: 'Azimut jetzt',
    elevationNow: 'Höhe jetzt',
    timeZone: 'Zeiten in',
  },
  never: 'Keiner',
  isDown: 'unten',
  shadeMinute: { label: 'Schatten um', less: 'Eine Stunde früher', more: 'Eine Stunde später' },
  utcOffset: {
    label: 'Ortszeit',
    less: 'Uhr eine halbe Stunde zurück',
    more: 'Uhr eine halbe Stunde vor',
  },
  doorSide: 'Tür und Vorzelt, in Fahrtrichtung',
  panelSide: 'Das Modul zeigt (in Fahrtrichtung) nach',
  sides: { left: 'Links', right: 'Rechts', front: 'Vorn', rear: 'Hinten', roof: 'Oben (Dach)' },
  mount: 'Das Modul steht',
  mounts: { tilted: 'Geneigt', upright: 'Senkrecht' },
  estimate: {
    shade:
      'Eine Schätzung für einen freien Platz: der Schatten des Wohnwagens, wo er mindestens {{reach}} vor die Tür reicht.',
    solar: 'Eine Schätzung für klaren Himmel und einen freien Platz.',
  },
  notes: {
    otherDay: 'Das ist die Sonne vom {{date}}.',
    backToToday: 'Heute',
    sunDown:
      'Um {{time}} steht die Sonne unter dem Horizont, dann ist überall Schatten. Wähle eine Stunde mit Tageslicht.',
    useNoon: '{{time}} nehmen',
    midnightSun: 'Mitternachtssonne: Sie geht nicht unter und scheint reihum von allen Seiten.',
    highSun: {
      shade:
        'Die Sonne zieht fast senkrecht vorbei. Mittags spendet nur die Markise selbst Schatten.',
      solar: 'Die Sonne zieht fast senkrecht vorbei, ein Modul liegt also am besten flach.',
    },
    noonInNorth: 'Hier steht die Mittagssonne im Norden, und die Schatten fallen nach Süden.',
    betterHeading:
      'Die Mittagssonne steht für dieses Modul zu hoch. Über den ganzen Tag bringt es am meisten mit der Deichsel auf {{deg}}°.',
    guessedOffset:
      'Die Uhr deines Geräts passt nicht zu diesem Ort, seine Ortszeit ist also geschätzt. Prüfe sie unten.',
  },
};
