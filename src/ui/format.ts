import dayjs from 'dayjs';

const numberFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 3 });
const BYTE_UNITS = ['bytes', 'KB', 'MB', 'GB'];

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** For example "1 chunk" and "1,284 chunks". */
export function formatCount(count: number, singular: string, plural: string = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatWeight(weight: number): string {
  return `${formatNumber(weight)}×`;
}

export function formatByteCount(byteCount: number): string {
  const unitIndex = Math.min(BYTE_UNITS.length - 1, Math.floor(Math.log10(Math.max(1, byteCount)) / 3));
  const value = byteCount / 1000 ** unitIndex;
  return `${formatNumber(Number(value.toFixed(value < 10 ? 1 : 0)))} ${BYTE_UNITS[unitIndex]}`;
}

/** For example "9 Jan 2027". */
export function formatDate(date: Date): string {
  return dayjs(date).format('D MMM YYYY');
}

/** "today", "yesterday", "4 Jan" within the current year, otherwise the full date. */
export function formatRecentDate(date: Date, now: Date = new Date()): string {
  const day = dayjs(date);
  if (day.isSame(now, 'day')) return 'today';
  if (day.add(1, 'day').isSame(now, 'day')) return 'yesterday';
  return day.isSame(now, 'year') ? day.format('D MMM') : formatDate(date);
}
