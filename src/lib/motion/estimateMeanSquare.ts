import { maxBy, meanBy, range } from 'es-toolkit';
import { isInRange } from '@/lib/math/range';

interface TimedValue {
  timeSec: number;
  value: number;
}

/** A zero-crossing count over one second gives the frequency to within 1 Hz. */
const FREQUENCY_OFFSETS_HZ = range(-5, 6).map((step) => step * 0.2);

/** In periods per sample. Below it the plain mean is accurate; above it a fit is ill-conditioned. */
const FITTED_FREQUENCY_RANGE = { min: 0.15, max: 0.45 };

/** A fit to fewer samples follows the noise. */
const MIN_FITTED_SAMPLE_COUNT = 50;

/**
 * With few samples per period, unevenly spaced samples favour some phases of a tone, which biases the mean of
 * their squares by up to 10%. The dominant tone is therefore fitted and counted with its true power.
 */
export function estimateMeanSquare(samples: TimedValue[], sampleRateHz: number): number {
  const sampledPower = meanBy(samples, ({ value }) => value * value);
  const periodsPerSample = countZeroCrossings(samples) / 2 / (samples.length - 1);
  if (samples.length < MIN_FITTED_SAMPLE_COUNT || !isInRange(periodsPerSample, FITTED_FREQUENCY_RANGE))
    return sampledPower;

  const fits = FREQUENCY_OFFSETS_HZ.map((offsetHz) =>
    fitTone(samples, periodsPerSample * sampleRateHz + offsetHz),
  );
  const tone = maxBy(fits, (fit) => fit.sampledPower);
  return tone ? sampledPower - tone.sampledPower + tone.truePower : sampledPower;
}

function countZeroCrossings(samples: TimedValue[]): number {
  return samples.filter(({ value }, index) => value * (samples[index - 1]?.value ?? 0) < 0).length;
}

/** Least-squares fit of cosineWeight·cos + sineWeight·sin at frequencyHz. */
function fitTone(samples: TimedValue[], frequencyHz: number): { sampledPower: number; truePower: number } {
  const sums = { cosCos: 0, sinSin: 0, cosSin: 0, valueCos: 0, valueSin: 0 };
  for (const { timeSec, value } of samples) {
    const cos = Math.cos(2 * Math.PI * frequencyHz * timeSec);
    const sin = Math.sin(2 * Math.PI * frequencyHz * timeSec);
    sums.cosCos += cos * cos;
    sums.sinSin += sin * sin;
    sums.cosSin += cos * sin;
    sums.valueCos += value * cos;
    sums.valueSin += value * sin;
  }

  const determinant = sums.cosCos * sums.sinSin - sums.cosSin ** 2;
  const cosineWeight = (sums.valueCos * sums.sinSin - sums.valueSin * sums.cosSin) / determinant;
  const sineWeight = (sums.valueSin * sums.cosCos - sums.valueCos * sums.cosSin) / determinant;
  return {
    sampledPower: (cosineWeight * sums.valueCos + sineWeight * sums.valueSin) / samples.length,
    truePower: (cosineWeight ** 2 + sineWeight ** 2) / 2,
  };
}
