import { STANDARD_GRAVITY, type Vector } from '@/types/motion.types';
import { getDrift, getNoise } from './noise';

export const ACCESS_CARD = { tagType: 'NFC-A', uid: '04:A2:3F:1B:6C:80:91' };

/** Returns what the accelerometer reads at rest. */
export function buildGravityVector(rollDeg: number, pitchDeg: number): Vector {
  const x = STANDARD_GRAVITY * Math.sin((rollDeg * Math.PI) / 180);
  const y = STANDARD_GRAVITY * Math.sin((pitchDeg * Math.PI) / 180);
  return { x, y, z: Math.sqrt(Math.max(0, STANDARD_GRAVITY ** 2 - x ** 2 - y ** 2)) };
}

export function getSine(frequencyHz: number, timeSec: number): number {
  return Math.sin(2 * Math.PI * frequencyHz * timeSec);
}

/** A phone on a humming cabinet, which is brought level for a few seconds in each cycle. */
export function simulateAcceleration(timeSec: number): Vector {
  const tiltScale = Math.max(0, Math.cos(timeSec / 2.5) + 0.3);
  const { x, y, z } = buildGravityVector(0.1 + 1.6 * tiltScale, 0.2 - 0.9 * tiltScale);
  return {
    x: x + 0.16 * getSine(17, timeSec) + 0.01 * getNoise(timeSec * 200),
    y: y + 0.22 * getSine(23, timeSec),
    z: z + (0.45 + 0.1 * getDrift(timeSec * 5)) * getSine(9, timeSec) + 0.05 * getNoise(timeSec * 300),
  };
}

export function simulateSoundLevelDb(timeSec: number): number {
  return 61 + 5 * getDrift(timeSec * 3) + 0.6 * getNoise(timeSec * 10);
}

export function simulateLux(timeSec: number): number {
  return Math.round(620 + 45 * getDrift(timeSec));
}

export function simulatePressureHPa(timeSec: number): number {
  return 1008.42 + 0.06 * getDrift(timeSec) + 0.008 * getNoise(timeSec);
}

export function simulateNfcRead(readIndex: number) {
  return { delayMs: Math.round(900 + 350 * getNoise(readIndex)), result: ACCESS_CARD };
}
