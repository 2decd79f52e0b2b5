import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/SectionHeader';
import { useLocalizer } from '@/contexts/useLocalizer';
import { computeAxisRange, type ChartPoint } from '@/lib/graphs/chartGeometry';
import { HISTORY_RANGE_SEC } from '@/lib/meters/createMinuteHistory';
import { LineChart } from './LineChart';

interface HistoryCardProps {
  caption: string;
  unit: string;
  points: ChartPoint[];
  minimumAxisSpan: number;
}

export function HistoryCard({ caption, unit, points, minimumAxisSpan }: HistoryCardProps) {
  const { t, formatNumber } = useLocalizer();
  const yRange = computeAxisRange(
    points.map(({ y }) => y),
    minimumAxisSpan,
  );
  return (
    <Card>
      <CardHeader title={t('tool.lastMinute')} caption={caption} />
      <LineChart
        series={[{ points, tone: 'accent' }]}
        xRange={HISTORY_RANGE_SEC}
        yRange={yRange}
        height={96}
        description={t('tool.historyDescription', {
          min: formatNumber(yRange.min),
          max: formatNumber(yRange.max),
          unit,
        })}
      />
    </Card>
  );
}
