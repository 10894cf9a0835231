// Letters that Unicode does not decompose into a base letter and an accent.
const spelledOut: Partial<Record<string, string>> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
};

/** Text as searches compare it: lower case, no accents, and single spaces for punctuation. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/[ßæœøłđðþħıς]/g, (letter) => spelledOut[letter] ?? letter)
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

/** A test for whether already folded text holds every word of the query, in any order. */
export function matcherFor(query: string): (folded: string) => boolean {
  const words = foldText(query).split(' ');
  return (folded) => words.every((word) => folded.includes(word));
}
