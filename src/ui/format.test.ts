import { formatByteCount, formatCount, formatRecentDate, formatWeight } from './format';

it.each([
  [0, '0 chunks'],
  [1, '1 chunk'],
  [1284, '1,284 chunks'],
])('formats a count of %d as "%s"', (count, expected) => {
  expect(formatCount(count, 'chunk')).toBe(expected);
});

it.each([
  [0.25, '0.25×'],
  [9, '9×'],
])('formats a weight of %d as "%s"', (weight, expected) => {
  expect(formatWeight(weight)).toBe(expected);
});

it.each([
  [0, '0 bytes'],
  [1500, '1.5 KB'],
  [4_940_000, '4.9 MB'],
  [64_200_000, '64 MB'],
])('formats %d bytes as "%s"', (byteCount, expected) => {
  expect(formatByteCount(byteCount)).toBe(expected);
});

it.each([
  ['2027-01-11T00:05', 'today'],
  ['2027-01-10T23:55', 'yesterday'],
  ['2027-01-04T12:00', '4 Jan'],
  ['2026-12-18T12:00', '18 Dec 2026'],
])('formats %s as "%s" on 11 January 2027', (date, expected) => {
  expect(formatRecentDate(new Date(date), new Date('2027-01-11T09:00'))).toBe(expected);
});
