import { UTCDateMini } from '@date-fns/utc/date/mini';
import { addMinutes } from 'date-fns/addMinutes';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';
import { memoize } from 'es-toolkit';
import type { Localizer } from '@/lib/format/localizer';
import type { RecordTime } from '@/types/record.types';
import { formatIsoDay } from './days';

export function createRecordTime(date: Date): RecordTime {
  // Subtracting from 0 gives +0 in UTC, where negation would give -0.
  return { takenAt: date.toISOString(), utcOffsetMinutes: 0 - date.getTimezoneOffset() };
}

function getWallClockMs({ takenAt, utcOffsetMinutes }: RecordTime): number {
  return Date.parse(takenAt) + utcOffsetMinutes * millisecondsInMinute;
}

/** Returns a date whose fields are the local time where the reading was taken, in any time zone of the phone. */
export function getWallClockTime(time: RecordTime): Date {
  return new UTCDateMini(getWallClockMs(time));
}

const formatEpochDay = memoize((epochDay: number) =>
  formatIsoDay(new UTCDateMini(epochDay * millisecondsInDay)),
);

/** Returns the calendar day where the reading was taken, as yyyy-MM-dd. Lists call it for every record. */
export function getRecordDay(time: RecordTime): string {
  return formatEpochDay(Math.floor(getWallClockMs(time) / millisecondsInDay));
}

/** Orders stored timestamps from earliest to latest without parsing them. */
export function compareTimestamps(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** Example: "14:32". */
export function formatRecordTime(time: RecordTime, { formatDate }: Localizer): string {
  return formatDate(getWallClockTime(time), 'HH:mm');
}

/** Example: "Jan 8, 2027, 14:32:05 UTC+9". */
export function formatRecordDateTime(time: RecordTime, { formatDate }: Localizer): string {
  return `${formatDate(getWallClockTime(time), 'PP, HH:mm:ss')} ${formatUtcOffset(time.utcOffsetMinutes)}`;
}

/** Example: "2027-01-08T14:32:05+09:00". */
export function formatIsoWithOffset(time: RecordTime): string {
  return (
    lightFormat(getWallClockTime(time), "yyyy-MM-dd'T'HH:mm:ss") +
    formatOffset(time.utcOffsetMinutes, 'HH:mm')
  );
}

function formatUtcOffset(offsetMinutes: number): string {
  if (offsetMinutes === 0) return 'UTC';
  return `UTC${formatOffset(offsetMinutes, offsetMinutes % 60 === 0 ? 'H' : 'H:mm')}`;
}

function formatOffset(offsetMinutes: number, timePattern: string): string {
  const magnitude = addMinutes(new UTCDateMini(0), Math.abs(offsetMinutes));
  return (offsetMinutes < 0 ? '-' : '+') + lightFormat(magnitude, timePattern);
}
