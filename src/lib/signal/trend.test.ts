import { range } from 'es-toolkit';
import type { RawCell } from '@/types/cellSnapshot.types';
import { buildLteCell, buildNrCell, buildSnapshot, UNAVAILABLE } from '@dev/signals/cellSnapshots';
import { createSignalMeter } from './createSignalMeter';
import { parseCellSnapshot } from './parseCellSnapshot';
import { buildTrend, computeTrendStatistics } from './trend';

/** A null cell is a second without service. */
function measureTrend(cells: (RawCell | null)[], intervalMs = 1000) {
  const meter = createSignalMeter();
  cells.forEach((cell, index) =>
    meter.addSample(parseCellSnapshot(buildSnapshot(cell ? [cell] : [])), index * intervalMs),
  );
  return buildTrend(meter.getValue()?.history ?? []);
}

test('keeps the last 60 samples', () => {
  const trend = measureTrend(range(70).map((index) => buildLteCell({ rsrp: -130 + index })));
  expect([trend[0], trend.at(-1)]).toEqual([
    { t: -59, rsrp: -120 },
    { t: 0, rsrp: -61 },
  ]);
});

test('seconds that were not sampled are gaps', () => {
  expect(measureTrend([buildLteCell(), buildLteCell()], 3000).map(({ rsrp }) => rsrp)).toEqual([
    -95,
    null,
    null,
    -95,
  ]);
});

test('statistics leave out gaps', () => {
  const trend = measureTrend([buildLteCell({ rsrp: -90 }), null, buildLteCell({ rsrp: -95 })]);
  expect(computeTrendStatistics(trend)).toEqual({ min: -95, avg: -92.5, max: -90, range: 5 });
});

test.each([
  ['rat', buildNrCell()],
  ['cell', buildLteCell({ pci: 7 })],
  [undefined, buildLteCell({ pci: UNAVAILABLE })],
])('marks the change %s across a gap', (expectedChange, nextCell) => {
  expect(measureTrend([buildLteCell(), null, nextCell]).at(-1)?.change).toBe(expectedChange);
});
