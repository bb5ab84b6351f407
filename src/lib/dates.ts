import dayjs, { extend } from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';

extend(relativeTime);

export function formatRelativeDate(isoDate: string, currentTimeMs: number): string {
  // A date that is later than `currentTimeMs` still reads as past.
  return dayjs(Math.min(Date.parse(isoDate), currentTimeMs)).from(currentTimeMs);
}

export function formatDate(isoDate: string): string {
  return dayjs(isoDate).format('D MMM YYYY');
}
