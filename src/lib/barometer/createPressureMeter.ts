import type { ChartPoint } from '@/lib/graphs/chartGeometry';
import { createMinuteHistory } from '@/lib/meters/createMinuteHistory';
import type { Meter } from '@/types/source.types';

/** Has no value while the pressure is not positive, where altitude is undefined. history is in hPa. */
export function createPressureMeter(): Meter<number, { hPa: number; history: ChartPoint[] }> {
  const history = createMinuteHistory();
  let latestHPa: number | null = null;
  return {
    addSample(hPa, receivedAtMs) {
      latestHPa = hPa > 0 ? hPa : null;
      if (latestHPa !== null) history.addValue(latestHPa, receivedAtMs);
    },
    getValue: () => (latestHPa === null ? null : { hPa: latestHPa, history: history.getPoints() }),
  };
}
