import type { ComponentType } from 'react';
import type { Reading, RecordKind } from '@/types/record.types';
import { BarometerReading } from './BarometerReading';
import { LevelReading } from './LevelReading';
import { LightReading } from './LightReading';
import { NfcReading } from './NfcReading';
import type { ReadingProps, ReadingSections } from './reading.types';
import { SignalReading } from './signal/SignalReading';
import { SoundReading } from './SoundReading';
import { VibrationReading } from './VibrationReading';

const READING_VIEWS: { [Kind in RecordKind]: ComponentType<ReadingProps<Kind>> } = {
  signal: SignalReading,
  sound: SoundReading,
  light: LightReading,
  vibration: VibrationReading,
  level: LevelReading,
  barometer: BarometerReading,
  nfc: NfcReading,
};

export function ReadingView<Kind extends RecordKind>({
  reading,
  sections,
}: {
  reading: Reading<Kind>;
  sections?: ReadingSections;
}) {
  const KindView: ComponentType<ReadingProps<Kind>> = READING_VIEWS[reading.kind];
  return <KindView payload={reading.payload} sections={sections} />;
}
