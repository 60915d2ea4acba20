import { parsePageNumber } from './page-numbers';

describe('parsePageNumber', () => {
  it.each([
    ['12', 12],
    ['- 12 -', 12],
    ['xiv', 14],
    ['Page 3 of 22', 3],
    ['3 / 14', 3],
    ['Seite 7', 7],
    ['١٢', 12],
    ['第 5 页', 5],
  ])('reads %j', (text, expected) => {
    expect(parsePageNumber(text)).toBe(expected);
  });

  it.each(['civil', 'Chapter 3', '3.1', '12 apples'])('rejects %j', (text) => {
    expect(parsePageNumber(text)).toBeNull();
  });
});
