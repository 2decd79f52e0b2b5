import { buildBarometerPayload } from '@/lib/barometer/pressure';
import { buildLightPayload } from '@/lib/light/illuminance';
import { buildLevelPayload } from '@/lib/motion/tilt';
import { buildNfcPayload } from '@/lib/nfc/nfcStatistics';
import { buildSignalPayload } from '@/lib/signal/buildSignalPayload';
import { parseCellSnapshot } from '@/lib/signal/parseCellSnapshot';
import type { RawCell } from '@/types/cellSnapshot.types';
import type { Reading, RecordKind } from '@/types/record.types';
import { TREND_SAMPLE_COUNT } from '@/types/signal.types';
import { invariant, range } from 'es-toolkit';
import { buildLteCell, buildNeighborCell, buildSnapshot } from '../signals/cellSnapshots';
import { getDrift } from '../signals/noise';
import { ACCESS_CARD } from '../signals/sensorSignals';

/** Returns a reading of cells with a full trend that ends at the serving cell's RSRP. */
export function buildSignalReading(cells: RawCell[]): Reading<'signal'> {
  const cellState = parseCellSnapshot(buildSnapshot(cells));
  const { sample } = cellState;
  const history = range(1 - TREND_SAMPLE_COUNT, 1).map(
    (timeSec) => sample && { ...sample, rsrp: sample.rsrp + Math.round(4 * getDrift(timeSec * 2)) },
  );
  const payload = buildSignalPayload(cellState, history);
  invariant(payload, 'cells gave no payload');
  return { kind: 'signal', payload };
}

/** A null rsrp is no service. */
export function buildLteReading(rsrp: number | null): Reading<'signal'> {
  if (rsrp === null) return buildSignalReading([]);
  return buildSignalReading([
    buildLteCell({ rsrp, rssi: rsrp + 27, rsrq: Math.round(rsrp / 8), sinr: Math.round((rsrp + 112) / 2) }),
    buildNeighborCell({ rsrp: rsrp - 8 }),
    buildNeighborCell({ pci: 19, arfcn: 9410, rsrp: rsrp - 13 }),
  ]);
}

const NFC_TIMEOUT = { ok: false, ms: 10_000, tagType: null, uid: null };

export const SAMPLE_READINGS: { [Kind in RecordKind]: Reading<Kind> } = {
  signal: buildLteReading(-78),
  sound: {
    kind: 'sound',
    payload: { dbA: 63, leq: 61.4, max: 68.2, peak: 79.5, offset: 3, durationSec: 84, isClipped: false },
  },
  light: { kind: 'light', payload: buildLightPayload(620, 'lx') },
  vibration: {
    kind: 'vibration',
    payload: { x: 0.08, y: -0.15, z: 0.39, rms: 0.42, peak: 1.18, sampleRateHz: 200 },
  },
  level: { kind: 'level', payload: buildLevelPayload({ roll: 0.1, pitch: 0.2 }, { roll: 0, pitch: 0 }, 0.5) },
  barometer: { kind: 'barometer', payload: buildBarometerPayload(1008.42, 'hPa', 1013.25) },
  nfc: {
    kind: 'nfc',
    payload: buildNfcPayload('five', [
      ...[810, 640, 720, 590].map((ms) => ({ ok: true, ms, ...ACCESS_CARD })),
      NFC_TIMEOUT,
    ]),
  },
};
