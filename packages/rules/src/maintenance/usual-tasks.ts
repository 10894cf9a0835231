import type { Caravan, Language, Localized } from '@caravan/schema';

/** Task ids derive from the keys, so a key never changes. */
const usual: Record<string, { name: Localized; intervalMonths: number }> = {
  gas: { name: { en: 'Gas test', de: 'Gasprüfung' }, intervalMonths: 24 },
  damp: { name: { en: 'Damp check', de: 'Dichtigkeitsprüfung' }, intervalMonths: 12 },
  brakes: { name: { en: 'Brake service', de: 'Bremsenwartung' }, intervalMonths: 12 },
  tyres: { name: { en: 'New tyres, by age', de: 'Neue Reifen, nach Alter' }, intervalMonths: 72 },
  inspection: { name: { en: 'Roadworthiness test', de: 'Hauptuntersuchung' }, intervalMonths: 24 },
};

/** Suggestions for the owner to confirm. Tyres count from the start of the year they were made. */
export function usualTasks({ tyreYear }: Pick<Caravan, 'tyreYear'>, language: Language) {
  return Object.entries(usual).map(([key, { name, intervalMonths }]) => ({
    key,
    name: name[language],
    intervalMonths,
    lastDoneAt: key === 'tyres' && tyreYear !== null ? `${tyreYear}-01-01` : null,
  }));
}
