import type { Meter } from '@/types/source.types';

/** The meter of a source whose samples need no processing. */
export function createLatestValueMeter<Sample>(): Meter<Sample, Sample> {
  let latestSample: Sample | null = null;
  return {
    addSample(sample) {
      latestSample = sample;
    },
    getValue: () => latestSample,
  };
}
