import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameYear } from 'date-fns/isSameYear';
import { i18n } from '../i18n/i18n';

/** "Just now", "2 minutes ago", "3 hours ago", "Yesterday", a weekday, then a date. */
export function formatLastEdited(updatedAt: string, now: Date): string {
  const date = new Date(updatedAt);

  const minuteCount = differenceInMinutes(now, date);
  if (minuteCount < 1) return i18n.t('home.lastEdited.justNow');
  if (minuteCount < 60) return i18n.t('home.lastEdited.minutesAgo', { count: minuteCount });

  const dayCount = differenceInCalendarDays(now, date);
  if (dayCount === 0) {
    return i18n.t('home.lastEdited.hoursAgo', { count: differenceInHours(now, date) });
  }
  if (dayCount === 1) return i18n.t('home.lastEdited.yesterday');
  if (dayCount < 7) return date.toLocaleDateString(i18n.language, { weekday: 'long' });
  return date.toLocaleDateString(i18n.language, {
    day: 'numeric',
    month: 'short',
    year: isSameYear(now, date) ? undefined : 'numeric',
  });
}
