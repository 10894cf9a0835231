// What the app knows about each default item, by its catalogue key. None of it is stored.
import type { ChecklistName, RunKind } from '@caravan/schema';

/** Each section runs from the item named here to the next section's. */
export const sectionStarts = {
  departure: {
    papers: 'papers',
    bill: 'pitch',
    heating: 'supplies',
    aerial: 'stowing',
    mains: 'outside',
    towball: 'hitching',
    step: 'lastLook',
  },
  arrival: {
    checkIn: 'findPitch',
    position: 'unhitching',
    locks: 'settling',
    cable: 'power',
    vents: 'gas',
    drains: 'water',
    heating: 'living',
  },
} as const;

type Starts = typeof sectionStarts;
export type Section =
  | Starts['departure'][keyof Starts['departure']]
  | Starts['arrival'][keyof Starts['arrival']]
  | 'own';

export type ItemTool = 'weigh' | 'level' | 'dish';

export const itemTools: Record<ChecklistName, Partial<Record<string, ItemTool>>> = {
  departure: { tongueLoad: 'weigh' },
  arrival: { levelAcross: 'level', levelAlong: 'level', aerial: 'dish' },
};

const only = (keys: string) => (key: string) => keys.split(/\s+/).includes(key);
const without = (keys: string) => (key: string) => !only(keys)(key);

/** The shorter runs. Overnight the caravan stays hitched, but its coupling is checked again. */
export const shorterRuns: Record<
  ChecklistName,
  Partial<Record<RunKind, (key: string) => boolean>>
> = {
  departure: {
    home: without('bill awning furniture dishes rubbish wasteWater toilet ramps'),
    site: without('papers safetyKit wheelBolts'),
    overnight: only(`bill heating pump wasteWater hob fridge gas cupboards rooflights windows mains
      steadies hitch stabiliser breakaway jockey plug chocks handbrakeOff step doors roadLights
      walkRound brakes`),
  },
  arrival: {
    overnight: only(`checkIn ground handbrake chocks plug steadies step load cable mains vents gas
      fridge wasteWater pump alarms`),
  },
};
