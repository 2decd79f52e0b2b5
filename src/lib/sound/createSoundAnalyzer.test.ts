import { createAWeightingFilter } from './createAWeightingFilter';
import { createSoundAnalyzer } from './createSoundAnalyzer';

/** IEC 61672-1: n in 1000·10^(n/10) Hz, the weight in dB, and the class 1 limits above and below it. */
const CLASS_1_LIMITS = [
  [-20, -70.4, 3, Infinity],
  [-19, -63.4, 2.5, Infinity],
  [-18, -56.7, 2, 4],
  [-17, -50.5, 2, 2],
  [-16, -44.7, 2, 1.5],
  [-15, -39.4, 1.5, 1.5],
  [-14, -34.6, 1, 1],
  [-13, -30.2, 1, 1],
  [-12, -26.2, 1, 1],
  [-11, -22.5, 1, 1],
  [-10, -19.1, 1, 1],
  [-9, -16.1, 1, 1],
  [-8, -13.4, 1, 1],
  [-7, -10.9, 1, 1],
  [-6, -8.6, 1, 1],
  [-5, -6.6, 1, 1],
  [-4, -4.8, 1, 1],
  [-3, -3.2, 1, 1],
  [-2, -1.9, 1, 1],
  [-1, -0.8, 1, 1],
  [0, 0, 0.7, 0.7],
  [1, 0.6, 1, 1],
  [2, 1, 1, 1],
  [3, 1.2, 1, 1],
  [4, 1.3, 1, 1],
  [5, 1.2, 1, 1],
  [6, 1, 1, 1],
  [7, 0.5, 1.5, 1.5],
  [8, -0.1, 1.5, 2],
  [9, -1.1, 1.5, 2.5],
  [10, -2.5, 2, 3],
  [11, -4.3, 2, 5],
  [12, -6.6, 2.5, 16],
  [13, -9.3, 3, Infinity],
] as const;
const BANDS = CLASS_1_LIMITS.map(([bandIndex, weightDb, upperDb, lowerDb]) => ({
  frequencyHz: 1000 * 10 ** (bandIndex / 10),
  weightDb,
  upperDb,
  lowerDb,
}));

function buildTone(
  frequencyHz: number,
  rms: number,
  durationSec: number,
  sampleRateHz = 48_000,
): Float32Array {
  const { sin, PI, SQRT2 } = Math;
  return new Float32Array(Math.round(durationSec * sampleRateHz)).map(
    (_zero, index) => SQRT2 * rms * sin((2 * PI * frequencyHz * index) / sampleRateHz),
  );
}

/** Measures the second half of a tone with a whole number of periods, after the filter has settled. */
function measureGainDb(frequencyHz: number, sampleRateHz: number): number {
  const durationSec = (2 * Math.ceil(frequencyHz * 0.2)) / frequencyHz;
  const output = createAWeightingFilter(sampleRateHz)(buildTone(frequencyHz, 1, durationSec, sampleRateHz));
  const settledOutput = output.subarray(output.length / 2);
  return (
    10 * Math.log10(settledOutput.reduce((sum, sample) => sum + sample * sample, 0) / settledOutput.length)
  );
}

function computeFormulaWeightDb(frequencyHz: number): number {
  const square = frequencyHz ** 2;
  const denominator =
    (square + 20.6 ** 2) * Math.sqrt((square + 107.7 ** 2) * (square + 737.9 ** 2)) * (square + 12194 ** 2);
  return 20 * Math.log10((12194 ** 2 * square ** 2) / denominator) + 2;
}

function analyzeBuffers(buffers: Float32Array[]) {
  const analyzer = createSoundAnalyzer({ sampleRateHz: 48_000, fullScaleDb: 100 });
  buffers.forEach(analyzer.addSamples);
  return analyzer.getLevels();
}

describe.each([44_100, 48_000])('A-weighting at %i Hz', (sampleRateHz) => {
  test('is within the class 1 limits in every band', () => {
    const failingBands = BANDS.filter(({ frequencyHz, weightDb, upperDb, lowerDb }) => {
      const errorDb = measureGainDb(frequencyHz, sampleRateHz) - weightDb;
      return !(errorDb <= upperDb && errorDb >= -lowerDb);
    });
    expect(failingBands).toEqual([]);
  });

  test.each([31.5, 63, 125, 250, 500, 1000, 2000, 3150, 4000, 5000])(
    'is within 0.3 dB of the formula at %d Hz',
    (frequencyHz) => {
      expect(
        Math.abs(measureGainDb(frequencyHz, sampleRateHz) - computeFormulaWeightDb(frequencyHz)),
      ).toBeLessThan(0.3);
    },
  );
});

describe('1 s at 80 dB followed by 1 s at 60 dB', () => {
  const levels = analyzeBuffers([buildTone(1000, 0.1, 1), buildTone(1000, 0.01, 1)]);

  test.each([
    ['dbA', 60],
    ['max', 80],
    ['leq', 77.03],
    ['durationSec', 2],
  ] as const)('has %s %d', (field, expectedValue) => {
    expect(levels[field]).toBeCloseTo(expectedValue, 1);
  });

  test('has a peak about 3 dB above the maximum', () => {
    expect(Math.abs(levels.peak - 83)).toBeLessThan(1);
  });
});

test('max averages a 12.5 ms burst over 125 ms', () => {
  const silence = new Float32Array(5700);
  expect(analyzeBuffers([silence, buildTone(1000, 0.1, 0.0125), silence]).max).toBeCloseTo(70, 0);
});

test.each([1, 777, 4800])('buffers of %i samples give the same levels as one buffer', (bufferLength) => {
  const samples = buildTone(440, 0.1, 0.3).map((sample, index) => sample * (index % 5000 < 2000 ? 1 : 0.1));
  const buffers = Array.from({ length: Math.ceil(samples.length / bufferLength) }, (_value, index) =>
    samples.subarray(index * bufferLength, (index + 1) * bufferLength),
  );
  expect(analyzeBuffers(buffers)).toEqual(analyzeBuffers([samples]));
});

test.each([0, 48_000])('%i samples of silence read 0 dB', (sampleCount) => {
  expect(analyzeBuffers([new Float32Array(sampleCount)])).toMatchObject({ dbA: 0, leq: 0, max: 0, peak: 0 });
});

test('silence after a loud tone reads 0 dB', () => {
  expect(analyzeBuffers([buildTone(1000, 0.7, 0.5), new Float32Array(48_000)]).dbA).toBe(0);
});

test.each([
  [0.7, false],
  [0.71, true],
])('a tone of RMS %d has isClipped %p', (rms, expectedIsClipped) => {
  expect(analyzeBuffers([buildTone(1000, rms, 0.01)]).isClipped).toBe(expectedIsClipped);
});
