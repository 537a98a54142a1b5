import { sanitizeText } from './validation';

test('sanitizeText removes the characters that the server cannot store', () => {
  expect(sanitizeText('a\0b\ud83dc')).toBe('abc');
});

test('sanitizeText keeps emoji and line breaks', () => {
  expect(sanitizeText('10 µF\n🔧')).toBe('10 µF\n🔧');
});
