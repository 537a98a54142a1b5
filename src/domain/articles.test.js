import { matchesSearch } from './articles';

const ARTICLE = {
  title: 'No draw',
  summary: "The equipment isn't running when it should.",
  topic: 'Signatures',
};

test.each([
  [' RUNNING  draw ', true],
  ['isn’t running', true],
  ['draw noise', false],
])('the search "%s" matches an article: %s', (searchText, expected) => {
  expect(matchesSearch(ARTICLE, searchText)).toBe(expected);
});
