import dayjs, { extend } from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';

extend(relativeTime);

export function formatRelativeDate(isoDate: string): string {
  return dayjs(isoDate).fromNow();
}

export function formatDate(isoDate: string): string {
  return dayjs(isoDate).format('D MMM YYYY');
}
