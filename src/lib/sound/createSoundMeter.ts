import type { ChartPoint } from '@/lib/graphs/chartGeometry';
import { createMinuteHistory } from '@/lib/meters/createMinuteHistory';
import type { PcmBuffer } from '@/types/sound.types';
import type { Meter } from '@/types/source.types';
import { AVERAGING_WINDOW_SEC, createSoundAnalyzer, type SoundLevels } from './createSoundAnalyzer';

/** Without the calibration offset. */
interface SoundMeasurement {
  levels: SoundLevels;
  history: ChartPoint[];
}

export function createSoundMeter(
  fullScaleDb: number,
): Meter<PcmBuffer, SoundMeasurement> & { resetLevels: () => void } {
  let stream: ReturnType<typeof createStreamState> | null = null;

  function createStreamState(sampleRateHz: number) {
    return {
      sampleRateHz,
      analyzer: createSoundAnalyzer({ sampleRateHz, fullScaleDb }),
      history: createMinuteHistory(),
    };
  }

  function getSettledLevels(): SoundLevels | null {
    const levels = stream?.analyzer.getLevels();
    return levels && levels.durationSec >= AVERAGING_WINDOW_SEC ? levels : null;
  }

  return {
    // Android can deliver another rate than the requested one, and the filter coefficients depend on it.
    addSample({ samples, sampleRateHz }, receivedAtMs) {
      if (stream?.sampleRateHz !== sampleRateHz) stream = createStreamState(sampleRateHz);
      stream.analyzer.addSamples(samples);
      const levels = getSettledLevels();
      if (levels) stream.history.addValue(levels.dbA, receivedAtMs);
    },
    getValue() {
      const levels = getSettledLevels();
      return stream && levels && { levels, history: stream.history.getPoints() };
    },
    resetLevels() {
      stream = null;
    },
  };
}
