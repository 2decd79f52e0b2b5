import { computeSoundOffset } from './calibration';

test.each([
  [63, 3, false],
  [80, 20, false],
  [80.1, 20, true],
  [40, -20, false],
  [39.9, -20, true],
])(
  'a reference of %d dB at a raw 60 dB gives offset %d and isLimited %p',
  (referenceDb, offsetDb, isLimited) => {
    expect(computeSoundOffset(referenceDb, 60)).toEqual({ offsetDb, isLimited });
  },
);
