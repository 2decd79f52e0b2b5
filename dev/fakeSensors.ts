import type { Device } from '@/types/device.types';
import type { PcmBuffer } from '@/types/sound.types';
import type { SensorSource } from '@/types/source.types';
import { clamp, range } from 'es-toolkit';
import { createFakePermission } from './fakePermission';
import { getSine } from './signals/sensorSignals';
import type { DeviceLog, SensorName, Simulation } from './simulation';
import { trackSubscription } from './trackSubscription';

const TICK_SEC = 0.1;
const ACCELEROMETER_RATE_HZ = 200;
const MICROPHONE_RATE_HZ = 48_000;
const FULL_SCALE_DB = 112;

/** A-weighting is 0 dB at 1 kHz, so this tone reads as its own level. A buffer holds whole periods. */
const UNIT_TONE = Float32Array.from(range(MICROPHONE_RATE_HZ * TICK_SEC), (index) =>
  getSine(1000, index / MICROPHONE_RATE_HZ),
);

type FakeSensors = Pick<
  Device,
  'microphoneSource' | 'lightSource' | 'accelerometerSource' | 'pressureSource'
>;

export function createFakeSensors(simulation: Simulation, log: DeviceLog): FakeSensors {
  const startMs = Date.now();

  /** getSamples returns the samples of the tick that starts at timeSec. */
  function createSource<Sample>(
    name: SensorName,
    getSamples: (timeSec: number) => Sample[],
  ): SensorSource<Sample> {
    const emitsOnlyOnChange = name === 'light';
    return {
      emitsOnlyOnChange,
      isAvailable: () => Promise.resolve(!simulation.missingSensors.includes(name)),
      subscribe(onSample) {
        let timeSec = (Date.now() - startMs) / 1000;
        let previousSample: Sample | undefined;
        const interval = setInterval(() => {
          const samples = simulation.silentSensors.includes(name) ? [] : getSamples(timeSec);
          timeSec += TICK_SEC;
          for (const sample of samples) {
            if (!emitsOnlyOnChange || sample !== previousSample) onSample(sample);
            previousSample = sample;
          }
        }, TICK_SEC * 1000);
        return trackSubscription(log, () => clearInterval(interval));
      },
    };
  }

  return {
    microphoneSource: {
      ...createSource('microphone', (timeSec) => [synthesizeTone(simulation.getSoundLevelDb(timeSec))]),
      permission: createFakePermission('microphone', simulation, log),
      fullScaleDb: FULL_SCALE_DB,
    },
    lightSource: createSource('light', (timeSec) => [simulation.getLux(timeSec)]),
    accelerometerSource: createSource('accelerometer', (timeSec) =>
      range(ACCELEROMETER_RATE_HZ * TICK_SEC).map((index) => {
        const timestampSec = timeSec + index / ACCELEROMETER_RATE_HZ;
        return { ...simulation.getAcceleration(timestampSec), timestampSec };
      }),
    ),
    pressureSource: {
      ...createSource('pressure', (timeSec) => [simulation.getPressureHPa(timeSec)]),
      permission: createFakePermission('motion', simulation, log),
    },
  };
}

function synthesizeTone(levelDb: number): PcmBuffer {
  const amplitude = Math.SQRT2 * 10 ** ((levelDb - FULL_SCALE_DB) / 20);
  return {
    samples: UNIT_TONE.map((sample) => clamp(sample * amplitude, -1, 1)),
    sampleRateHz: MICROPHONE_RATE_HZ,
  };
}
