import { uniq } from 'es-toolkit';
import { buildFileName } from '@/lib/format/buildFileName';
import { buildImageFileName } from '@/lib/records/recordNames';
import { summarizeDays } from '@/lib/records/recordTotals';
import { listBuildings } from '@/lib/targets/groupTargets';
import type { Report } from './report/report.types';

/** Example: "MastMeter_Harbour-Tower_2027-01-07_2027-01-08". The building is named when there is only one. */
export function buildExportBaseName({ records, targets }: Report): string {
  const buildings = listBuildings(targets);
  const { dayRange } = summarizeDays(records);
  const days = dayRange ? uniq([dayRange.firstDay, dayRange.lastDay]) : [];
  return buildFileName(['MastMeter', ...(buildings.length === 1 ? buildings : [])], days.join('_'));
}

/** Returns each record's path inside the ZIP, by record id. Paths are unique even where letter case is ignored. */
export function assignImagePaths({ records, targets, localizer }: Report): Map<string, string> {
  const pathsByRecordId = new Map<string, string>();
  const usedNames = new Set<string>();
  for (const record of records) {
    const target = targets.find(({ id }) => id === record.targetId);
    const name = buildImageFileName(record, target, localizer);
    pathsByRecordId.set(record.id, `images/${usedNames.has(name.toLowerCase()) ? `${record.id}.png` : name}`);
    usedNames.add(name.toLowerCase());
  }
  return pathsByRecordId;
}
