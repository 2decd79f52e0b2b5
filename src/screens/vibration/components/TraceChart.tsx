import { LineChart } from '@/components/graphs/LineChart';
import { VIBRATION_AXES } from '@/components/readings/VibrationReading';
import { useLocalizer } from '@/contexts/useLocalizer';
import { computeAxisRange } from '@/lib/graphs/chartGeometry';
import { RMS_WINDOW_SEC, type TraceSample } from '@/lib/motion/createVibrationMeter';

/** In m/s². It keeps sensor noise from filling the chart. */
const MINIMUM_AXIS_SPAN = 1;

export function TraceChart({ trace }: { trace: TraceSample[] }) {
  const { t, formatPlainNumber } = useLocalizer();
  const endSec = trace.at(-1)?.timeSec ?? 0;
  const amplitude = Math.max(...trace.map(({ x, y, z }) => Math.max(Math.abs(x), Math.abs(y), Math.abs(z))));
  const yRange = computeAxisRange([-amplitude, amplitude], MINIMUM_AXIS_SPAN);

  return (
    <LineChart
      series={VIBRATION_AXES.map(({ axis, tone }) => ({
        tone,
        points: trace.map((sample) => ({ x: sample.timeSec, y: sample[axis] })),
      }))}
      xRange={{ min: endSec - RMS_WINDOW_SEC, max: endSec }}
      yRange={yRange}
      height={170}
      description={t('vibration.traceDescription', { limit: formatPlainNumber(yRange.max) })}
    />
  );
}
