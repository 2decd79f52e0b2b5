import { createAWeightingFilter } from './createAWeightingFilter';

export const AVERAGING_WINDOW_SEC = 0.125;

/** Just below the largest 16-bit sample. */
const CLIPPING_AMPLITUDE = 0.999;

/** Levels are unrounded dB(A), never below 0. */
export interface SoundLevels {
  /** The average of the last 125 ms. */
  dbA: number;
  /** The energy average of all samples. */
  leq: number;
  /** The highest 125 ms average. */
  max: number;
  /** The highest weighted sample. */
  peak: number;
  durationSec: number;
  isClipped: boolean;
}

interface SoundAnalyzerOptions {
  sampleRateHz: number;
  /** The level of a signal with RMS 1.0. */
  fullScaleDb: number;
}

/** The window slides by one sample, so results do not depend on how the stream is split into buffers. */
export function createSoundAnalyzer({ sampleRateHz, fullScaleDb }: SoundAnalyzerOptions) {
  if (!(sampleRateHz > 0)) throw new RangeError(`sampleRateHz must be positive, got ${sampleRateHz}`);

  const applyWeighting = createAWeightingFilter(sampleRateHz);
  const windowLength = Math.ceil(sampleRateHz * AVERAGING_WINDOW_SEC);
  const windowSquares = new Float64Array(windowLength);
  let sampleCount = 0;
  let totalEnergy = 0;
  let windowEnergy = 0;
  let maxWindowEnergy = 0;
  let peakSquare = 0;
  let isClipped = false;

  function addSamples(samples: Float32Array) {
    const weightedSamples = applyWeighting(samples);
    const bufferLength = samples.length;
    // This loop runs 48,000 times a second in an interpreter, so it makes no function calls.
    for (let index = 0; index < bufferLength; index++) {
      const rawSample = samples[index] ?? 0;
      if (rawSample >= CLIPPING_AMPLITUDE || rawSample <= -CLIPPING_AMPLITUDE) isClipped = true;

      const weightedSample = weightedSamples[index] ?? 0;
      const square = weightedSample * weightedSample;
      const windowIndex = sampleCount++ % windowLength;
      windowEnergy += square - (windowSquares[windowIndex] ?? 0);
      windowSquares[windowIndex] = square;
      totalEnergy += square;
      if (windowEnergy > maxWindowEnergy) maxWindowEnergy = windowEnergy;
      if (square > peakSquare) peakSquare = square;
    }
  }

  /** meanSquare can be 0 in silence, or slightly negative from rounding in the running sum. */
  function convertToDb(meanSquare: number): number {
    return meanSquare > 0 ? Math.max(0, fullScaleDb + 10 * Math.log10(meanSquare)) : 0;
  }

  function getLevels(): SoundLevels {
    return {
      dbA: convertToDb(windowEnergy / windowLength),
      leq: convertToDb(totalEnergy / Math.max(1, sampleCount)),
      max: convertToDb(maxWindowEnergy / windowLength),
      peak: convertToDb(peakSquare),
      durationSec: sampleCount / sampleRateHz,
      isClipped,
    };
  }

  return { addSamples, getLevels };
}
