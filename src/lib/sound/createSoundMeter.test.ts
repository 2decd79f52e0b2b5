import { createSoundMeter } from './createSoundMeter';

test("measures duration by each buffer's own sample rate", () => {
  const meter = createSoundMeter(112);
  meter.addSample({ samples: new Float32Array(16_000), sampleRateHz: 16_000 }, 0);
  expect(meter.getValue()?.levels.durationSec).toBe(1);
});

test('has no value before the first 125 ms are complete', () => {
  const meter = createSoundMeter(112);
  meter.addSample({ samples: new Float32Array(4800), sampleRateHz: 48_000 }, 0);
  expect(meter.getValue()).toBeNull();
});
