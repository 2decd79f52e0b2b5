import { createRecordTime } from '@/lib/records/recordTime';
import type { Dataset } from '@/types/export.types';
import { range } from 'es-toolkit';
import { buildLteCell, buildNeighborCell } from '../signals/cellSnapshots';
import { buildRecord, buildTarget } from './builders';
import { buildSignalReading } from './sampleReadings';

export const EXTREME_CELLS = [
  buildLteCell({ rsrp: -140, rsrq: -34, sinr: -195, rssi: -113, pci: 503, cellId: '268435454' }),
  ...range(18).map((index) =>
    buildNeighborCell({ pci: 200 + index, arfcn: index % 6 === 0 ? 1300 : 6300, rsrp: -118 - index }),
  ),
];

function repeatToLength(text: string, length: number): string {
  return text.repeat(length).slice(0, length - 1) + '.';
}

/** Every text at its length limit, with the weakest signal and a full neighbor list. */
export function buildExtremeSite(): Dataset {
  const note = repeatToLength('Water ingress at the feeder entry, connector corroded. ', 2000);
  const target = buildTarget({
    building: repeatToLength('Harbour Tower International Convention Centre ', 100),
    floor: repeatToLength('Upper service mezzanine ', 100),
    location: repeatToLength('Main distribution frame room behind the goods lift ', 100),
    equipment: repeatToLength('RRU5909N78SECTORC', 100),
    note,
  });
  const record = buildRecord(
    { ...createRecordTime(new Date()), targetId: target.id, note },
    buildSignalReading(EXTREME_CELLS),
  );
  return { targets: [target], records: [record], surveys: [] };
}
