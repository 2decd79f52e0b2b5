import { Dial } from '@/components/graphs/Dial';
import { Footnote, Notice } from '@/components/ui/Notice';
import { StatisticRow } from '@/components/ui/StatisticRow';
import { useLocalizer } from '@/contexts/useLocalizer';
import type { ReadingProps } from './reading.types';
import { ReadingSection } from './ReadingSection';

const DIAL_RANGE_DB = { min: 20, max: 120 };
const TICKS = [20, 40, 60, 80, 100, 120];

export function SoundReading({ payload: { dbA, leq, max, peak, isClipped } }: ReadingProps<'sound'>) {
  const { t, formatNumber } = useLocalizer();
  return (
    <ReadingSection>
      <Dial
        value={dbA}
        fractionDigits={1}
        caption="dB(A)"
        range={DIAL_RANGE_DB}
        ticks={TICKS}
        tone="accent"
        description={t('sound.dialDescription', { level: formatNumber(dbA, 1) })}
      />
      <StatisticRow
        statistics={[
          { label: t('sound.fields.leq'), value: formatNumber(leq, 1) },
          { label: t('sound.fields.max'), value: formatNumber(max, 1) },
          { label: t('sound.fields.peak'), value: formatNumber(peak, 1) },
        ]}
      />
      {isClipped && <Notice tone="warning" message={t('sound.clipping')} />}
      <Footnote>{t('sound.disclaimer')}</Footnote>
    </ReadingSection>
  );
}
