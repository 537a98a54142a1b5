import { containsEveryWord } from './search';

test.each([
  ['jose', true],
  ['QUARRY-road, josé', true],
  ['jose orchard', false],
])('the search %j matches José on Quarry Road: %s', (search, expected) => {
  expect(containsEveryWord(['418 Quarry Road', 'José'], search)).toBe(expected);
});
