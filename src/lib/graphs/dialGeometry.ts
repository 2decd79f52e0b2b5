import { arc, pointRadial } from 'd3-shape';

export const DIAL_SWEEP_DEG = 270;

/** Radians clockwise from the top, for a fraction from 0 to 1 of the sweep. It also runs on the UI thread. */
export function getDialAngle(fraction: number): number {
  'worklet';
  return ((fraction - 0.5) * DIAL_SWEEP_DEG * Math.PI) / 180;
}

/** Relative to the centre of the dial. */
export function getDialPoint(fraction: number, radius: number): { x: number; y: number } {
  const [x, y] = pointRadial(getDialAngle(fraction), radius);
  return { x, y };
}

interface DialSegment {
  startFraction: number;
  endFraction: number;
  radius: number;
  thickness: number;
}

/** Returns the outline of a ring segment with round ends, relative to the centre of the dial. */
export function buildSegmentPath({ startFraction, endFraction, radius, thickness }: DialSegment): string {
  const path = arc().cornerRadius(thickness / 2)({
    innerRadius: radius - thickness / 2,
    outerRadius: radius + thickness / 2,
    startAngle: getDialAngle(startFraction),
    endAngle: getDialAngle(endFraction),
    padAngle: 0.018,
  });
  return path ?? '';
}
