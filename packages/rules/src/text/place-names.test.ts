import fc from 'fast-check';
import { canForgive, nameMatcher, searchTextOf, typedWords } from './place-names';

const finds = (query, name, forgiving = false) =>
  nameMatcher(query, forgiving)(searchTextOf([name]));

test.each([
  ['gruenbach', 'Grünbach'],
  ['grunbach', 'Grünbach'],
  ['mühlental', 'Muehlental'],
  ['aalborg', 'Ålborg'],
  ['st malo', 'Saint-Malo'],
  ['St. Marie', 'Sainte-Marie'],
  ['sankt peter', 'St.Peter'],
  ['st benedetto', 'San Benedetto'],
  ['millers', "Miller's"],
  ['miller’s', 'Millers Field'],
  ['spiaggia doro', "Spiaggia d'Oro"],
  ['seecamping', 'See-Camping'],
  ['seecamping', 'See Camping'],
  ['see camping', 'Seecamping'],
  ['eck', 'Donau-Eck'],
  ['donaueck', 'Donau-Eck'],
])('%s finds %s', (query, name) => {
  expect(finds(query, name)).toBe(true);
});

test.each([
  ['lac', 'La Cigale'],
  ['%', 'Camping'],
  ['camping lac', 'Camping du Bois'],
  ['lago', 'Lido'],
  ['bellavsitx', 'Bellavista'],
])('%s does not find %s, even forgiven', (query, name) => {
  expect(finds(query, name, true)).toBe(false);
});

test('any one slip is forgiven, and leaves a half that the index can look up', () => {
  const name = 'mouettes';
  const letter = fc.constantFrom('b', 'k', '');
  fc.assert(
    fc.property(fc.nat(name.length - 1), letter, fc.nat(2), (at, other, kind) => {
      const [before, it, after] = [name.slice(0, at), name[at], name.slice(at + 1)];
      const query =
        before + [other + after, other + it + after, after.slice(0, 1) + it + after.slice(1)][kind];
      expect(finds(query, `Camping ${name}`, true)).toBe(true);
      const [{ slip }] = typedWords(query);
      expect(slip.halves.some((half) => ` ${name} `.includes(half.slice(1, -1)))).toBe(true);
    }),
  );
  expect([finds('mouettse', name), canForgive('am see')]).toEqual([false, false]);
});
