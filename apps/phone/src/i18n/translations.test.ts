import * as de from './de';
import * as en from './en';

/** Each key with the values that its text takes. */
function outline(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string'
      ? `${prefix}${key} ${text.trim() === '' ? 'EMPTY' : [...new Set(text.match(/{{\w+/g))].sort()}`
      : outline(text, `${prefix}${key}.`),
  );
}

test('German has every English text, with the same values in it', () => {
  expect(outline(de).sort()).toEqual(outline(en).sort());
  expect(outline(de).filter((line) => line.endsWith('EMPTY'))).toEqual([]);
});
