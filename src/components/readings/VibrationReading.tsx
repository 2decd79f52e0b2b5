import type { ReactNode } from 'react';
import { CardHeader } from '@/components/ui/SectionHeader';
import { StatisticRow } from '@/components/ui/StatisticRow';
import { useLocalizer } from '@/contexts/useLocalizer';
import { LargeValue } from './LargeValue';
import { ALL_SECTIONS, type ReadingProps } from './reading.types';
import { ReadingSection } from './ReadingSection';

export const VIBRATION_AXES = [
  { axis: 'x', tone: 'warning' },
  { axis: 'y', tone: 'success' },
  { axis: 'z', tone: 'accent' },
] as const;

/** children is the live trace, which a record does not keep. */
export function VibrationReading({
  payload,
  sections = ALL_SECTIONS,
  children,
}: ReadingProps<'vibration'> & { children?: ReactNode }) {
  const { t, formatNumber } = useLocalizer();
  return (
    <>
      <ReadingSection>
        <LargeValue value={formatNumber(payload.rms, 2)} caption="m/s² RMS" />
        <StatisticRow
          statistics={[
            { label: t('vibration.fields.peak'), value: formatNumber(payload.peak, 2), unit: 'm/s²' },
            {
              label: t('vibration.fields.sampleRate'),
              value: formatNumber(payload.sampleRateHz),
              unit: 'Hz',
            },
          ]}
        />
      </ReadingSection>
      {sections.details && (
        <ReadingSection>
          <CardHeader title={t('vibration.linearAcceleration')} caption="m/s²" />
          {children}
          <StatisticRow
            statistics={VIBRATION_AXES.map(({ axis, tone }) => ({
              label: t(`vibration.fields.${axis}`),
              value: formatNumber(payload[axis], 2),
              tone,
            }))}
          />
        </ReadingSection>
      )}
    </>
  );
}
