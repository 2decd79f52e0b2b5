import { endOfMonth } from 'date-fns/endOfMonth';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { subDays } from 'date-fns/subDays';
import { subMonths } from 'date-fns/subMonths';
import type { Localizer } from '@/lib/format/localizer';

// A day is a yyyy-MM-dd string. It has no time zone, and string order is calendar order.

/** Both ends are inclusive. */
export interface DayRange {
  firstDay: string;
  lastDay: string;
}

export const DATE_PRESETS = ['today', 'last7Days', 'thisMonth', 'lastMonth'] as const;
export type DatePreset = (typeof DATE_PRESETS)[number];

export function formatIsoDay(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

export function resolveDatePreset(preset: DatePreset, today: string): DayRange {
  const date = parseISO(today);
  switch (preset) {
    case 'today':
      return { firstDay: today, lastDay: today };
    case 'last7Days':
      return { firstDay: formatIsoDay(subDays(date, 6)), lastDay: today };
    case 'thisMonth':
      return getMonthRange(date);
    case 'lastMonth':
      return getMonthRange(subMonths(date, 1));
  }
}

function getMonthRange(date: Date): DayRange {
  return { firstDay: formatIsoDay(startOfMonth(date)), lastDay: formatIsoDay(endOfMonth(date)) };
}

/** Sets one end of range to day. If that passes the other end, the result is that single day. */
export function moveRangeEnd(range: DayRange, end: keyof DayRange, day: string): DayRange {
  const newRange = { ...range, [end]: day };
  return newRange.firstDay <= newRange.lastDay ? newRange : { firstDay: day, lastDay: day };
}

export function formatDay(day: string, { formatDate }: Localizer): string {
  return formatDate(parseISO(day));
}

/** Returns "Today", "Yesterday" or the date. */
export function formatRelativeDay(day: string, today: string, localizer: Localizer): string {
  if (day === today) return localizer.t('common.today');
  if (day === formatIsoDay(subDays(parseISO(today), 1))) return localizer.t('common.yesterday');
  return formatDay(day, localizer);
}

export function formatDayRange({ firstDay, lastDay }: DayRange, localizer: Localizer): string {
  if (firstDay === lastDay) return formatDay(firstDay, localizer);
  return `${formatDay(firstDay, localizer)} – ${formatDay(lastDay, localizer)}`;
}
