import { cleanText } from './cleanText';

test.each([
  ['Toa\u0000ster', 'Toaster'],
  ['\ufeff Me\u200bdia\u200d Markt\u2060 ', 'Media Markt'],
  ['\u202egnp.exe', 'gnp.exe'],
  ['Wasch\u00admaschine', 'Waschmaschine'],
  ['half \ud83d an emoji', 'half  an emoji'],
  ['\u0000', ''],
  ['\u200b \u200d\u200c\ufe0f\u3164\u2800', ''],
])('%j is cleaned to %j', (text, expected) => {
  expect(cleanText(text)).toBe(expected);
});

test.each(['Größe L\nline\ttwo\fpage two', '👨‍👩‍👧 ❤️', 'می\u200cخواهم', '%{date} $1'])('%j stays', (text) => {
  expect(cleanText(text)).toBe(text);
});
