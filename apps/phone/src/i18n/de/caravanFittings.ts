import type * as en from '../en/caravanFittings';

export const fittings: typeof en.fittings = {
  title: 'Immer an Bord',
  adds: '{{mass}} mehr in jedem Plan',
  add: 'Hinzufügen',
  none: 'Noch nichts eingetragen',
  noneHelp:
    'Trage Gasflaschen, Tanks, Batterie, Mover und Fahrradträger einmal ein. Dann zählen sie in jedem Plan.',
  inPlans:
    'Deine Pläne führen das als Gepäck: {{names}}. Übernimm es hierher, dann zählt es in jedem Plan einmal.',
  adopt: 'Übernehmen',
  typical: 'Übliche Massen, die du ändern kannst',
  kind: 'Art',
  groups: { gas: 'Gas', water: 'Wasser', equipment: 'Einbauten', racks: 'Träger' },
  other: 'Etwas anderes',
  bothRacks: 'Beide Träger sind schon am Wohnwagen.',
  gas: {
    size: 'Masse einer vollen Flasche',
    sizeHint: 'Das Gas plus die Tara, die auf der Flasche steht.',
    usual: 'Flaschen, die meist an Bord sind',
  },
  tank: { size: 'Volumen', sizeHint: 'Im Handbuch.', usual: 'Übliche Füllung bei der Fahrt' },
  piece: {
    size: 'Masse',
    sizeHint: 'Lass weg, was ab Werk schon in der Leermasse steckt.',
    usual: 'Anzahl',
  },
  usualHint: 'Jeder Plan kann davon abweichen.',
  limit: 'Höchste Traglast',
  limitHint:
    'Vorgegeben ist ein üblicher Wert. Prüfe das Schild am Träger und das Handbuch des Wohnwagens.',
  carries: 'Trägt bis {{mass}}',
  noLimit: 'Traglast nicht geprüft',
  position: 'Lage',
  taped: 'Wie gemessen',
  spots: {
    drawbar: 'Auf der Deichsel',
    wheels: 'Vor den Rädern',
    middle: 'Mitte oder Dach',
    rearWall: 'An der Heckwand',
  },
  xMm: 'Gemessen: vor der Achse (optional)',
  yMm: 'Gemessen: links der Mitte (optional)',
  ahead: '{{distance}} vor der Achse',
  behind: '{{distance}} hinter der Achse',
  since: 'Seit wann ist das so?',
  sinceHint: 'Was beim Wiegen an Bord war, steckt schon im Messwert.',
  sinceDay: 'Schon beim Wiegen am {{date}}',
  sinceLater: 'Erst nach dem letzten Wiegen',
  sinceMissing: 'Wähle eins, damit nichts doppelt zählt.',
  remove: 'Vom Wohnwagen entfernen',
  removeMessage: 'Es zählt dann in keinem Plan mehr.',
  removeRack: 'Er zählt dann in keinem Plan mehr. Was er trägt, kommt zurück in seine Zone.',
  takenOff: 'Nach dem Wiegen entfernt',
  neverThere: 'War beim Wiegen nicht dabei',
};

export const included: typeof en.included = {
  title: 'In der Leermasse enthalten',
  question: 'Was steckt in der Leermasse?',
  help: 'Hersteller rechnen oft etwas Gas und Wasser ein. Wie viel, steht im Handbuch. Das wird abgezogen, damit nichts doppelt zählt. Weißt du es nicht, lass die Felder leer: Dann fallen die Werte eher zu schwer aus.',
  kinds: { gas: 'Gas samt Flasche', tank: 'Wasser', battery: 'Batterie' },
  nothing: 'Weder Gas noch Wasser oder Batterie',
  unanswered: 'Noch offen, also kommt alles hier dazu',
};
