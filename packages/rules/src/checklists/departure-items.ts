import type { Localized } from '@caravan/schema';

/** In the order of the work. Item ids derive from the keys, so a key never changes. */
export const departureItems: Readonly<Record<string, Localized>> = {
  papers: {
    en: 'Pack licence, vehicle papers and insurance documents',
    de: 'Führerschein, Fahrzeugscheine und Versicherungsnachweis einpacken',
  },
  route: {
    en: 'Check the route for height, width and weight limits',
    de: 'Route auf Höhen-, Breiten- und Gewichtsgrenzen prüfen',
  },
  tolls: {
    en: 'Sort out tolls and vignettes for car and caravan',
    de: 'Maut und Vignetten für das Gespann klären',
  },
  safetyKit: {
    en: 'Put warning triangle, vests and first-aid kit in the car',
    de: 'Warndreieck, Warnwesten und Verbandkasten ins Auto legen',
  },
  bill: {
    en: 'Pay the site and hand back keys or cards',
    de: 'Platz bezahlen, Schlüssel oder Karten zurückgeben',
  },
  awning: {
    en: 'Take down the awning or wind it in and lock it',
    de: 'Vorzelt abbauen oder Markise einfahren und sichern',
  },
  furniture: {
    en: 'Stow outdoor furniture, mat and pegs',
    de: 'Campingmöbel, Teppich und Heringe verstauen',
  },
  dishes: {
    en: 'Wash up and stow crockery so that it cannot move',
    de: 'Abwaschen und Geschirr rutschfest verstauen',
  },
  rubbish: { en: 'Take out the rubbish', de: 'Müll wegbringen' },
  heating: { en: 'Switch off heating and water heater', de: 'Heizung und Boiler ausschalten' },
  pump: { en: 'Switch off the water pump', de: 'Wasserpumpe ausschalten' },
  freshWater: {
    en: 'Drain the fresh water down to what you need on the way',
    de: 'Frischwasser bis auf den Reisebedarf ablassen',
  },
  hose: {
    en: 'Stow the water hose and lock the filler cap',
    de: 'Wasserschlauch verstauen und Tankdeckel abschließen',
  },
  wasteWater: {
    en: 'Empty the waste water and close the drain',
    de: 'Abwasser entleeren und Ablauf schließen',
  },
  toilet: {
    en: 'Empty the toilet cassette and flush tank',
    de: 'Toilettenkassette und Spültank leeren',
  },
  bathroom: {
    en: 'Secure the shower head and bathroom items',
    de: 'Duschkopf und Badutensilien sichern',
  },
  hob: {
    en: 'Turn off hob and oven, and close the lid once cool',
    de: 'Kocher und Backofen ausschalten, Abdeckung nach dem Abkühlen schließen',
  },
  fridge: {
    en: 'Set the fridge to 12 V and lock its door',
    de: 'Kühlschrank auf 12 V stellen und Tür verriegeln',
  },
  gas: { en: 'Close the gas cylinder valves', de: 'Gasflaschen zudrehen' },
  gasStraps: {
    en: 'Strap the cylinders upright and fit their caps',
    de: 'Gasflaschen stehend festzurren, Schutzkappen aufsetzen',
  },
  aerial: {
    en: 'Lower the aerial and satellite dish',
    de: 'Antenne und Satellitenschüssel einfahren',
  },
  television: { en: 'Secure the TV and loose appliances', de: 'Fernseher und lose Geräte sichern' },
  heavyItems: {
    en: 'Stow heavy items low and over the axle, and strap them down',
    de: 'Schweres tief über der Achse verstauen und festzurren',
  },
  lockers: {
    en: 'Leave only light things in the overhead lockers',
    de: 'Nur Leichtes in den Hängeschränken lassen',
  },
  cupboards: {
    en: 'Latch cupboards, drawers and inner doors',
    de: 'Schränke, Schubladen und Innentüren verriegeln',
  },
  table: { en: 'Secure the table and drop-down bed', de: 'Tisch und Hubbett sichern' },
  rooflights: { en: 'Close and lock the rooflights', de: 'Dachluken schließen und verriegeln' },
  windows: { en: 'Close and latch every window', de: 'Alle Fenster schließen und verriegeln' },
  blinds: { en: 'Open the blinds and flyscreens', de: 'Rollos und Fliegengitter öffnen' },
  lights: {
    en: 'Switch off the inside and awning lights',
    de: 'Innen- und Vorzeltbeleuchtung ausschalten',
  },
  mains: {
    en: 'Unplug the mains at the post first, then stow the cable',
    de: 'Landstrom zuerst an der Säule trennen, Kabel verstauen',
  },
  bikes: { en: 'Strap the bikes to their rack', de: 'Fahrräder am Träger festzurren' },
  tyres: {
    en: 'Check pressure and condition of all tyres, spare included',
    de: 'Druck und Zustand aller Reifen prüfen, auch Reserverad',
  },
  wheelBolts: {
    en: 'Check the wheel bolts with a torque wrench',
    de: 'Radschrauben mit dem Drehmomentschlüssel prüfen',
  },
  handbrakeOn: {
    en: "Check that the caravan's handbrake is on",
    de: 'Prüfen, ob die Handbremse des Wohnwagens angezogen ist',
  },
  steadies: {
    en: 'Wind up all corner steadies and collect their pads',
    de: 'Alle Stützen hochkurbeln und Unterlegplatten einsammeln',
  },
  locks: {
    en: 'Remove the wheel clamp and hitch lock',
    de: 'Radkralle und Kupplungsschloss abnehmen',
  },
  ramps: {
    en: 'Ease off the levelling ramp, then brake and chock again',
    de: 'Vom Auffahrkeil rollen, wieder bremsen und Keile anlegen',
  },
  tongueLoad: {
    en: 'Measure the tongue load and check the total mass',
    de: 'Stützlast messen und Gesamtmasse prüfen',
  },
  towball: {
    en: 'Check the towball: locked, and free of grease for a stabiliser',
    de: 'Kugelkopf prüfen: verriegelt, bei Antischlingerkupplung fettfrei',
  },
  hitch: {
    en: 'Hitch up and check that the indicator shows green',
    de: 'Ankuppeln und prüfen, ob die Anzeige Grün zeigt',
  },
  liftTest: {
    en: 'Wind the jockey wheel down to test that the coupling holds',
    de: 'Mit dem Stützrad kurz anheben: Hält die Kupplung?',
  },
  stabiliser: {
    en: 'Press the stabiliser handle down',
    de: 'Hebel der Antischlingerkupplung herunterdrücken',
  },
  breakaway: {
    en: 'Attach the breakaway cable or safety chains to the car',
    de: 'Abreißseil an der Öse des Autos einhängen',
  },
  jockey: {
    en: 'Raise the jockey wheel fully and clamp it',
    de: 'Stützrad ganz hochziehen und festklemmen',
  },
  plug: {
    en: 'Connect the plug; the cable must not drag',
    de: 'Stecker verbinden; das Kabel darf nicht schleifen',
  },
  mover: { en: 'Disengage the mover and switch it off', de: 'Mover abschwenken und ausschalten' },
  chocks: {
    en: 'Remove and stow the chocks and ramps',
    de: 'Unterleg- und Auffahrkeile entfernen und verstauen',
  },
  handbrakeOff: { en: "Release the caravan's handbrake", de: 'Handbremse des Wohnwagens lösen' },
  step: {
    en: 'Stow the step; nobody and no pet stays inside',
    de: 'Trittstufe verstauen; kein Mensch und kein Tier bleibt im Wohnwagen',
  },
  doors: {
    en: 'Lock the door, gas locker and all hatches',
    de: 'Tür, Gaskasten und alle Klappen abschließen',
  },
  roadLights: {
    en: 'Test indicators, brake, tail and fog lights',
    de: 'Blinker, Brems-, Schluss- und Nebelschlussleuchte testen',
  },
  mirrors: {
    en: 'Fit and adjust the towing mirrors',
    de: 'Zusatzspiegel anbringen und einstellen',
  },
  walkRound: {
    en: 'Walk round once: roof, underside, number plate, pitch',
    de: 'Rundgang machen: Dach, Unterboden, Kennzeichen, Stellplatz',
  },
  brakes: {
    en: 'Pull away slowly and try the brakes',
    de: 'Langsam anfahren und Bremsprobe machen',
  },
};
