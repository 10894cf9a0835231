// How what people type is matched with names. The database and the device use the same patterns.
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

/** A name as the bundled towns and lakes are searched by it. After a change, write the map anew. */
export const placeKey = (name: string): string =>
  wordsOf(name.replace(/['’]/g, ''))
    .map((word) => (saint.test(word) ? 'st' : unspelled(word)))
    .join(' ');

/** All that a place is found by: its words, then after a bar each name run together. */
export function searchTextOf(names: readonly string[]): string {
  const words = names.flatMap((name) =>
    name.split(/\s+/).flatMap((compound) => {
      const parts = wordsOf(compound);
      return [...parts, parts.join(''), ...parts.flatMap(aliasesOf)];
    }),
  );
  // A typing error is counted from the word as it is spelled.
  const apart = new Set([...words.map(unspelled), ...words]);
  const together = new Set(names.map((name) => unspelled(wordsOf(name).join(''))));
  return ['', ...apart, '|', ...[...together].filter((name) => !apart.has(name)), ''].join(' ');
}

/** A shorter word would match across a gap by chance, as "lac" does in "La Cigale". */
const leastRunTogether = 6;
/** One letter off a shorter word is usually another word. */
const leastForgiven = 5;
/** The cost of a word's pattern grows with the square of its length. */
const mostForgiven = 24;

export interface TypedWord {
  /** For SQL's LIKE: the word as it was typed, anywhere within a name. */
  exact: string;
  /** Null for a word that is not forgiven. */
  slip: {
    /** A regular expression: the whole word with a letter wrong, missing, extra or swapped. */
    source: string;
    /** For LIKE: its start and its end. A slip leaves one whole, which an index can look up. */
    halves: string[];
  } | null;
}

function typedWord(word: string): TypedWord {
  const letters = Array.from(word);
  const key = unspelled(word);
  const exact = key.length < leastRunTogether ? `%${key}%|%` : `%${key}%`;
  if (letters.length < leastForgiven || letters.length > mostForgiven) return { exact, slip: null };

  const part = (from: number, to?: number) => letters.slice(from, to).join('');
  const slips = letters.flatMap((letter, at) => [
    `${part(0, at)}.?${part(at + 1)}`,
    `${part(0, at)}.${part(at)}`,
    part(0, at) + part(at + 1, at + 2) + letter + part(at + 2),
  ]);
  const middle = Math.floor(letters.length / 2);
  return {
    exact,
    slip: {
      source: ` (?:${[...slips, `${word}.`].join('|')}) `,
      halves: [`% ${part(0, middle)}%`, `%${part(middle + 1)} %`],
    },
  };
}

/** A name must match each of these. Null if only signs were typed, which match nothing. */
export function typedWords(query = ''): TypedWord[] | null {
  const words = [...new Set(wordsOf(query))];
  return words.length === 0 && query.trim() !== '' ? null : words.map(typedWord);
}

export function canForgive(query?: string): boolean {
  return typedWords(query)?.some(({ slip }) => slip !== null) ?? false;
}

/** A test for the result of `searchTextOf`. */
export function nameMatcher(query: string, forgiving: boolean): (searchText: string) => boolean {
  const tests = typedWords(query)?.map(({ exact, slip }) => {
    const typed = exact.slice(1, -1).replace('%|', '.*\\|');
    return new RegExp(forgiving && slip ? `${typed}|${slip.source}` : typed, 'u');
  });
  return (searchText) => tests?.every((test) => test.test(searchText)) ?? false;
}
