import { foldText, matcherFor } from './fold';

test.each([
  ['belabre', 'Bélâbre'],
  ['vendoeuvres', 'Vendœuvres'],
  ['strasse', 'Straße'],
  ['tromso', 'Tromsø'],
  ['leba', 'Łeba'],
  ['  ETANG camping', "Camping de l'Étang"],
])('%s finds %s', (query, name) => {
  expect(matcherFor(query)(foldText(name))).toBe(true);
});

test('every word of the query must occur', () => {
  expect(matcherFor('camping lac')(foldText('Camping du Bois'))).toBe(false);
});
