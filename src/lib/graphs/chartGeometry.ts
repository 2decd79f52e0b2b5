import { extent, tickStep } from 'd3-array';
import { area, line } from 'd3-shape';
import { getRangeFraction } from '@/lib/math/range';
import type { NumberRange } from '@/types/common.types';

export interface ChartPoint {
  x: number;
  /** Null is a gap in the line. */
  y: number | null;
}

export interface ChartFrame {
  xRange: NumberRange;
  yRange: NumberRange;
  width: number;
  height: number;
}

/** Converts each y and keeps the gaps. */
export function mapChartValues(points: ChartPoint[], convertValue: (y: number) => number): ChartPoint[] {
  return points.map(({ x, y }) => ({ x, y: y === null ? null : convertValue(y) }));
}

/** Returns a range with round ends that contains values and spans at least minimumSpan. */
export function computeAxisRange(values: (number | null)[], minimumSpan: number): NumberRange {
  const [lowest = 0, highest = 0] = extent(values.filter((value) => value !== null));
  const padding = Math.max(0, minimumSpan - (highest - lowest)) / 2;
  const step = tickStep(lowest - padding, highest + padding, 4);
  const firstStep = Math.floor((lowest - padding) / step);
  const stepCount = Math.ceil((highest + padding) / step) - firstStep;
  // An even number of steps makes the middle of the axis round too.
  return { min: firstStep * step, max: (firstStep + stepCount + (stepCount % 2)) * step };
}

export function buildChartPaths(points: ChartPoint[], { xRange, yRange, width, height }: ChartFrame) {
  const hasValue = (point: ChartPoint) => point.y !== null;
  const scaleX = (point: ChartPoint) => getRangeFraction(point.x, xRange) * width;
  const scaleY = (point: ChartPoint) => (1 - getRangeFraction(point.y ?? yRange.min, yRange)) * height;
  return {
    linePath: line(scaleX, scaleY).defined(hasValue)(points) ?? '',
    areaPath: area(scaleX, height, scaleY).defined(hasValue)(points) ?? '',
  };
}
