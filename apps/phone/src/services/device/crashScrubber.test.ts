import { scrubText } from './crashScrubber';

test.each([
  ['GET /pitches?lat=52.516275&lon=-13.377704', 'GET /pitches?lat=52.52&lon=-13.38'],
  ['{"lat":47.99999,"lon":7.1}', '{"lat":48.00,"lon":7.1}'],
  ['at 52,516275; 13,377704', 'at 52.52; 13.38'],
  ['at 52.516275,13.377704', 'at 52.52,13.38'],
  ['no account for Owner@example.com', 'no account for [address]'],
  ['account-0198c1f2-7b1c-7def-8a11-0123456789ab is full', '[id] is full'],
])('%s', (text, scrubbed) => expect(scrubText(text)).toBe(scrubbed));
