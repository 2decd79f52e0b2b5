import { Dial, type DialZone } from '@/components/graphs/Dial';
import { Footnote, Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { StatisticRow } from '@/components/ui/StatisticRow';
import { useLocalizer } from '@/contexts/useLocalizer';
import { classifyRsrp, getQualityTone, QUALITY_LIMITS_DBM, RSRP_DIAL_RANGE_DBM } from '@/lib/signal/quality';
import type { CoverageGapReason, SignalPayload } from '@/types/signal.types';
import { ReadingSection } from '../ReadingSection';

/** A measurement older than this shows its age. */
const STALE_AGE_MS = 10_000;

const QUALITY_ZONES: DialZone[] = [
  { min: RSRP_DIAL_RANGE_DBM.min, max: QUALITY_LIMITS_DBM.poor, tone: 'veryPoor' },
  { min: QUALITY_LIMITS_DBM.poor, max: QUALITY_LIMITS_DBM.fair, tone: 'poor' },
  { min: QUALITY_LIMITS_DBM.fair, max: QUALITY_LIMITS_DBM.good, tone: 'fair' },
  { min: QUALITY_LIMITS_DBM.good, max: QUALITY_LIMITS_DBM.excellent, tone: 'good' },
  { min: QUALITY_LIMITS_DBM.excellent, max: RSRP_DIAL_RANGE_DBM.max, tone: 'excellent' },
];
const TICKS = [RSRP_DIAL_RANGE_DBM.min, ...QUALITY_ZONES.map((zone) => zone.max)];

interface SignalDialSectionProps {
  cell: Pick<SignalPayload, 'rsrp' | 'rsrq' | 'sinr' | 'rssi' | 'ageMs'>;
  noServiceReason: CoverageGapReason | null;
}

export function SignalDialSection({
  cell: { rsrp, rsrq, sinr, rssi, ageMs },
  noServiceReason,
}: SignalDialSectionProps) {
  const { t, formatNumber } = useLocalizer();
  const quality = classifyRsrp(rsrp);
  const qualityLabel = t(`signal.quality.${quality}`);
  const tone = getQualityTone(quality);
  const description =
    rsrp === null
      ? qualityLabel
      : t('signal.dialDescription', { rsrp: formatNumber(rsrp), quality: qualityLabel });

  return (
    <ReadingSection>
      <Dial
        value={rsrp}
        caption="dBm RSRP"
        range={RSRP_DIAL_RANGE_DBM}
        ticks={TICKS}
        zones={QUALITY_ZONES}
        tone={tone}
        description={description}
      >
        <Pill label={qualityLabel} tone={tone} />
      </Dial>
      {noServiceReason ? (
        <Footnote>{t(`signal.noService.reasons.${noServiceReason}`)}</Footnote>
      ) : (
        <StatisticRow
          statistics={[
            { label: t('signal.fields.rsrq'), value: formatNumber(rsrq), unit: 'dB' },
            {
              label: t('signal.fields.sinr'),
              value: formatNumber(sinr, Number.isInteger(sinr) ? 0 : 1),
              unit: 'dB',
            },
            { label: t('signal.fields.rssi'), value: formatNumber(rssi), unit: 'dBm' },
          ]}
        />
      )}
      {ageMs !== null && ageMs > STALE_AGE_MS && (
        <Notice
          tone="warning"
          message={t('signal.measurementAge', { seconds: formatNumber(ageMs / 1000) })}
        />
      )}
    </ReadingSection>
  );
}
