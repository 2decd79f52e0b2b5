import { LineChart } from '@/components/graphs/LineChart';
import { Footnote } from '@/components/ui/Notice';
import { CardHeader } from '@/components/ui/SectionHeader';
import { StatisticRow } from '@/components/ui/StatisticRow';
import { useLocalizer } from '@/contexts/useLocalizer';
import { computeAxisRange } from '@/lib/graphs/chartGeometry';
import { TREND_SAMPLE_COUNT, type SignalPayload } from '@/types/signal.types';
import { ReadingSection } from '../ReadingSection';

const TIME_RANGE_SEC = { min: 1 - TREND_SAMPLE_COUNT, max: 0 };
const MINIMUM_AXIS_SPAN_DB = 15;

export function TrendSection({ payload: { trend, min, avg, max, range } }: { payload: SignalPayload }) {
  const { t, formatNumber } = useLocalizer();
  const points = trend.map((point) => ({ x: point.t, y: point.rsrp }));
  const changeTimes = trend.filter((point) => point.change).map((point) => point.t);
  const sampleCount = points.filter(({ y }) => y !== null).length;

  return (
    <ReadingSection>
      <CardHeader title={t('tool.lastMinute')} caption="dBm" />
      <LineChart
        series={[{ points, tone: 'accent' }]}
        xRange={TIME_RANGE_SEC}
        yRange={computeAxisRange([min, max], MINIMUM_AXIS_SPAN_DB)}
        markerXs={changeTimes}
        height={60}
        description={t('signal.trend.description', {
          count: sampleCount,
          min: formatNumber(min),
          max: formatNumber(max),
        })}
      />
      <StatisticRow
        statistics={[
          { label: t('signal.trend.min'), value: formatNumber(min) },
          { label: t('signal.trend.average'), value: formatNumber(avg, 1) },
          { label: t('signal.trend.max'), value: formatNumber(max) },
          { label: t('signal.trend.range'), value: formatNumber(range) },
        ]}
      />
      {changeTimes.length > 0 && <Footnote>{t('signal.trend.changeLegend')}</Footnote>}
    </ReadingSection>
  );
}
