import type { Localized } from '@caravan/schema';

/** In the order of the work. Item ids derive from the keys, so a key never changes. */
export const arrivalItems: Readonly<Record<string, Localized>> = {
  checkIn: {
    en: 'Check in and ask about gate times and quiet hours',
    de: 'Anmelden, nach Schranken- und Ruhezeiten fragen',
  },
  walkRoute: {
    en: 'Walk the way to the pitch before driving it',
    de: 'Den Weg zum Stellplatz zuerst zu Fuß abgehen',
  },
  ground: {
    en: 'Check that the ground is firm and drains well',
    de: 'Prüfen, ob der Boden fest ist und Wasser abläuft',
  },
  overhead: {
    en: 'Look up for branches and cables',
    de: 'Auf Äste und Leitungen über dem Platz achten',
  },
  services: {
    en: 'Find the power post, tap and disposal point',
    de: 'Stromsäule, Wasserhahn und Entsorgung suchen',
  },
  orientation: {
    en: 'Decide which way the door and awning should face',
    de: 'Ausrichtung von Tür und Vorzelt festlegen',
  },
  spacing: {
    en: "Leave the site's fire gap to your neighbours",
    de: 'Brandschutzabstand zu den Nachbarn einplanen',
  },
  guide: {
    en: 'Agree hand signals; keep children and pets clear',
    de: 'Handzeichen absprechen, Kinder und Tiere fernhalten',
  },
  position: {
    en: 'Move onto the pitch, leaving room to hitch up again',
    de: 'Auf den Platz rangieren, Raum zum Ankuppeln lassen',
  },
  levelAcross: {
    en: 'Level from side to side with a ramp under the low wheel',
    de: 'Quer ausrichten: Auffahrkeil unter das tiefere Rad',
  },
  handbrake: { en: "Apply the caravan's handbrake", de: 'Handbremse des Wohnwagens anziehen' },
  chocks: { en: 'Chock the wheels', de: 'Unterlegkeile anlegen' },
  jockey: {
    en: 'Lower the jockey wheel onto a pad and clamp it',
    de: 'Stützrad auf eine Platte absenken und festklemmen',
  },
  plug: {
    en: 'Unplug the car and put the plug in its holder',
    de: 'Stecker vom Auto lösen und in die Halterung stecken',
  },
  unhitch: {
    en: 'Release the stabiliser and unhitch',
    de: 'Antischlingerkupplung öffnen und abkuppeln',
  },
  breakaway: {
    en: 'Unhook the breakaway cable or safety chains last',
    de: 'Abreißseil zuletzt aushängen',
  },
  car: { en: 'Park the car and cover the towball', de: 'Auto parken und Kugelkopf abdecken' },
  mirrors: { en: 'Take off the towing mirrors', de: 'Zusatzspiegel abnehmen' },
  mover: { en: 'Disengage the mover and switch it off', de: 'Mover abschwenken und ausschalten' },
  levelAlong: {
    en: 'Level from front to back with the jockey wheel',
    de: 'Längs mit dem Stützrad ausrichten',
  },
  pads: { en: 'Put pads under the corner steadies', de: 'Unterlegplatten unter die Stützen legen' },
  steadies: {
    en: 'Wind the steadies down until firm; never lift with them',
    de: 'Stützen fest herunterkurbeln, nie damit anheben',
  },
  locks: {
    en: 'Fit the hitch lock and wheel clamp',
    de: 'Kupplungsschloss und Radkralle anbringen',
  },
  cover: { en: 'Put on the drawbar cover', de: 'Deichselhaube aufziehen' },
  damage: {
    en: 'Look over tyres and body for damage from the journey',
    de: 'Reifen und Aufbau auf Schäden von der Fahrt prüfen',
  },
  step: { en: 'Set the step on firm ground', de: 'Trittstufe standsicher aufstellen' },
  load: {
    en: 'Open lockers carefully: things may have shifted',
    de: 'Schränke vorsichtig öffnen: Ladung kann verrutscht sein',
  },
  air: { en: 'Open windows and rooflights to air', de: 'Fenster und Dachluken zum Lüften öffnen' },
  cable: {
    en: 'Unroll the mains cable fully and check it for damage',
    de: 'Stromkabel ganz abrollen und auf Schäden prüfen',
  },
  mains: {
    en: 'Plug in at the caravan first, then at the post',
    de: 'Landstrom zuerst am Wohnwagen, dann an der Säule anschließen',
  },
  breaker: { en: 'Test the residual-current breaker', de: 'FI-Schutzschalter testen' },
  rating: {
    en: 'Note how many amps the post gives, and its meter reading',
    de: 'Absicherung der Säule und Zählerstand notieren',
  },
  battery: {
    en: 'Switch on 12 V and check that the battery charges',
    de: '12 V einschalten und prüfen, ob die Batterie lädt',
  },
  vents: {
    en: 'Check that vents and flues are clear, covers off',
    de: 'Lüftungen und Kamine frei machen, Abdeckungen abnehmen',
  },
  gasHose: {
    en: 'Check gas hose and regulator, with all appliances off',
    de: 'Bei ausgeschalteten Geräten Gasschlauch und Regler prüfen',
  },
  gas: {
    en: 'Open the gas cylinder and check for a smell of gas',
    de: 'Gasflasche aufdrehen und auf Gasgeruch achten',
  },
  hob: {
    en: 'Light the hob briefly to clear air from the pipe',
    de: 'Kocher kurz zünden, um die Leitung zu entlüften',
  },
  fridge: {
    en: 'Switch the fridge to mains or gas',
    de: 'Kühlschrank auf 230 V oder Gas umstellen',
  },
  drains: {
    en: 'Close the drain valves and the taps',
    de: 'Ablassventile und Wasserhähne schließen',
  },
  freshWater: { en: 'Fill up with drinking water', de: 'Frischwasser auffüllen' },
  wasteWater: { en: 'Connect the waste-water tank', de: 'Abwassertank anschließen' },
  pump: {
    en: 'Switch on the pump and run each tap until the air is out',
    de: 'Pumpe einschalten und alle Hähne entlüften',
  },
  waterHeater: {
    en: 'Switch on the water heater only once it is full',
    de: 'Boiler erst einschalten, wenn er gefüllt ist',
  },
  toilet: {
    en: 'Prepare the toilet cassette and fill the flush tank',
    de: 'Toilettenkassette vorbereiten und Spültank füllen',
  },
  heating: { en: 'Set the heating', de: 'Heizung einstellen' },
  alarms: {
    en: 'Test the smoke and carbon monoxide alarms',
    de: 'Rauch- und Kohlenmonoxidmelder testen',
  },
  extinguisher: {
    en: 'Put the extinguisher and fire blanket within reach',
    de: 'Feuerlöscher und Löschdecke griffbereit legen',
  },
  awning: {
    en: 'Put up the awning and peg its storm straps',
    de: 'Vorzelt oder Markise aufbauen und mit Sturmband sichern',
  },
  furniture: {
    en: 'Set out furniture; keep the barbecue well away from the awning',
    de: 'Möbel aufstellen, Grill mit Abstand zum Vorzelt',
  },
  aerial: {
    en: 'Aim the aerial or satellite dish',
    de: 'Antenne oder Satellitenschüssel ausrichten',
  },
  bikes: { en: 'Unload and lock the bikes', de: 'Fahrräder abladen und abschließen' },
  emergency: {
    en: "Note the site's address, your pitch number and the fire point",
    de: 'Adresse, Platznummer und nächste Löschstelle merken',
  },
};
