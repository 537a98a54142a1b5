import { cleanText } from './validation';

test('cleanText removes the characters that the server cannot store', () => {
  expect(cleanText('a\0b\ud83dc')).toBe('abc');
});

test('cleanText keeps emoji and line breaks', () => {
  expect(cleanText('10 µF\n🔧')).toBe('10 µF\n🔧');
});
