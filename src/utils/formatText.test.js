import { getInitials } from './formatText';

test.each([
  ['Mary Jo van Dyke', 'MD'],
  ['émile', 'É'],
])('the initials of %s are %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
