// The analog A-weighting filter of IEC 61672-1 has four zeros at 0 Hz and these six poles, so it is a cascade of
// four first-order high-pass and two first-order low-pass sections.
const HIGH_PASS_POLES_HZ = [20.598997, 20.598997, 107.65265, 737.86223];
const LOW_PASS_POLES_HZ = [12194.217, 12194.217];

/** The filter's gain is 1 at this frequency. */
const REFERENCE_FREQUENCY_HZ = 1000;

/** y[n] = b0·x[n] + b1·x[n-1] - a1·y[n-1]. state carries the two delayed terms between buffers. */
interface FilterSection {
  b0: number;
  b1: number;
  a1: number;
  state: number;
}

/** Returns a function that A-weights consecutive buffers of one stream. */
export function createAWeightingFilter(sampleRateHz: number): (samples: Float32Array) => Float64Array {
  const sections = [
    ...HIGH_PASS_POLES_HZ.map((poleHz) => designSection('highPass', poleHz, sampleRateHz)),
    ...LOW_PASS_POLES_HZ.map((poleHz) => designSection('lowPass', poleHz, sampleRateHz)),
  ];

  return (samples) => {
    const weightedSamples = new Float64Array(samples);
    for (const section of sections) filterInPlace(weightedSamples, section);
    return weightedSamples;
  };
}

/** Applies the bilinear transform and scales the section to a gain of 1 at REFERENCE_FREQUENCY_HZ. */
function designSection(type: 'highPass' | 'lowPass', poleHz: number, sampleRateHz: number): FilterSection {
  const normalizedPole = (Math.PI * poleHz) / sampleRateHz;
  const a1 = (normalizedPole - 1) / (normalizedPole + 1);
  const zeroCoefficient = type === 'highPass' ? -1 : 1;

  const referenceAngle = (2 * Math.PI * REFERENCE_FREQUENCY_HZ) / sampleRateHz;
  const gain = computeMagnitude(a1, referenceAngle) / computeMagnitude(zeroCoefficient, referenceAngle);
  return { b0: gain, b1: gain * zeroCoefficient, a1, state: 0 };
}

/** Returns |1 + coefficient·z⁻¹| at z = e^(j·angle). */
function computeMagnitude(coefficient: number, angle: number): number {
  return Math.hypot(1 + coefficient * Math.cos(angle), coefficient * Math.sin(angle));
}

function filterInPlace(samples: Float64Array, section: FilterSection) {
  const { b0, b1, a1 } = section;
  const sampleCount = samples.length;
  let { state } = section;
  for (let index = 0; index < sampleCount; index++) {
    const input = samples[index] ?? 0;
    const output = b0 * input + state;
    state = b1 * input - a1 * output;
    samples[index] = output;
  }
  section.state = state;
}
