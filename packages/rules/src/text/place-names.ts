// How what people type is matched with names. The patterns are those of SQL's LIKE, so that the
// database and the device match by one definition.
import { foldText } from './fold';

/** "Grünbach" and "Gruenbach", or "Ålborg" and "Aalborg", come out the same. */
const unspelled = (folded: string) => folded.replace(/a[ae]+|[ou]e+/g, (run) => run.charAt(0));

const wordsOf = (text: string) => foldText(text).split(' ').filter(Boolean);

const saint = /^(st|ste|saint|sainte|sankt|sint)$/;
const otherSaint = /^(san|sant|santa|santo|sao|sv|sveti|sveta)$/;
const aliasesOf = (word: string) =>
  saint.test(word)
    ? ['st', 'ste', 'saint', 'sainte', 'sankt']
    : otherSaint.test(word)
      ? ['st']
      : [];

/** All that a place is found by: its words, then after a bar each name run together. */
export function searchTextOf(names: readonly string[]): string {
  const words = names.flatMap((name) =>
    name.split(/\s+/).flatMap((compound) => {
      const parts = wordsOf(compound);
      return [...parts, parts.join(''), ...parts.flatMap(aliasesOf)];
    }),
  );
  const apart = new Set(words.map(unspelled));
  const together = new Set(names.map((name) => unspelled(wordsOf(name).join(''))));
  return ['', ...apart, '|', ...[...together].filter((name) => !apart.has(name)), ''].join(' ');
}

/** A shorter word would match across a gap by chance, as "lac" does in "La Cigale". */
const leastRunTogether = 6;
/** One letter off a shorter word is usually another word. */
const leastForgiven = 5;

export interface TypedWord {
  /** The pattern for the word as it was typed, anywhere within a name. */
  exact: string;
  /** Whole words with one letter wrong, missing, extra or swapped with the next. */
  slips: string[];
  /** Its start and its end. Every slip leaves one of them whole, which an index can look up. */
  halves: string[];
}

function typedWord(word: string): TypedWord {
  const letters = Array.from(word);
  const exact = letters.length < leastRunTogether ? `%${word}%|%` : `%${word}%`;
  if (letters.length < leastForgiven) return { exact, slips: [], halves: [] };

  const part = (from: number, to?: number) => letters.slice(from, to).join('');
  const slips = letters.flatMap((letter, at) => [
    `${part(0, at)}_${part(at + 1)}`,
    `${part(0, at)}_${part(at)}`,
    part(0, at) + part(at + 1),
    part(0, at) + part(at + 1, at + 2) + letter + part(at + 2),
  ]);
  const middle = Math.floor(letters.length / 2);
  return {
    exact,
    slips: [...new Set([...slips, `${word}_`])].map((slip) => `% ${slip} %`),
    halves: [`% ${part(0, middle)}%`, `%${part(middle + 1)} %`],
  };
}

/** A name must match each of these. Null if only signs were typed, which match nothing. */
export function typedWords(query = ''): TypedWord[] | null {
  const words = [...new Set(wordsOf(query).map(unspelled))];
  return words.length === 0 && query.trim() !== '' ? null : words.map(typedWord);
}

export function canForgive(query?: string): boolean {
  return typedWords(query)?.some(({ slips }) => slips.length > 0) ?? false;
}

const sourceOf = (pattern: string) => pattern.slice(1, -1).replace('%|', '.*\\|').replace('_', '.');

/** A test for the result of `searchTextOf`. */
export function nameMatcher(query: string, forgiving: boolean): (searchText: string) => boolean {
  const tests = typedWords(query)?.map(
    ({ exact, slips }) =>
      new RegExp([exact, ...(forgiving ? slips : [])].map(sourceOf).join('|'), 'u'),
  );
  return (searchText) => tests?.every((test) => test.test(searchText)) ?? false;
}
