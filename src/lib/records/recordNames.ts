import { buildFileName } from '@/lib/format/buildFileName';
import type { Localizer } from '@/lib/format/localizer';
import type { MeasurementRecord } from '@/types/record.types';
import { TARGET_NAME_FIELDS, type Target } from '@/types/target.types';
import { getWallClockTime } from './recordTime';

/** Returns the id prefix that links an image to its record. */
export function getShortId(recordId: string): string {
  return recordId.slice(0, 8);
}

/** Example: "Signal_Harbour-Tower_12_Roof_Antenna-1_2027-01-08_143205_3f9a1c20.png". */
export function buildImageFileName(
  record: MeasurementRecord,
  target: Target | undefined,
  { t, formatDate }: Localizer,
): string {
  const targetParts = target ? TARGET_NAME_FIELDS.map((name) => target[name]) : [];
  const time = formatDate(getWallClockTime(record), 'yyyy-MM-dd_HHmmss');
  return buildFileName(
    [t(`tool.names.${record.kind}`), ...targetParts],
    `${time}_${getShortId(record.id)}.png`,
  );
}
