import { sanitizeFileName } from './sanitize-file-name';

it.each([
  ['Field Notes', 'Field Notes'],
  ['../../etc/passwd', 'etc passwd'],
  ['What? "Why": </script>', 'What Why script'],
  ['100% #1', '100 1'],
  ['.hidden.', 'hidden'],
  ['line\nbreak\0', 'line break'],
  ['report\u202Efdp', 'report fdp'],
  ['ملاحظات ميدانية', 'ملاحظات ميدانية'],
  ['///', 'corpus'],
])('sanitizes %j to %j', (title, expected) => {
  expect(sanitizeFileName(title)).toBe(expected);
});

it('truncates to 200 UTF-8 bytes without splitting a character', () => {
  expect(sanitizeFileName(`a${'🙂'.repeat(119)}`)).toBe(`a${'🙂'.repeat(49)}`);
});
