import { isRightToLeft } from './text-direction';

it.each([
  ['مرحبا Debian', true],
  ['1. «שלום»', true],
  ['Debian مرحبا', false],
  ['草枕', false],
  ['1859', false],
])('decides by the first letter of "%s"', (text, expected) => {
  expect(isRightToLeft(text)).toBe(expected);
});
