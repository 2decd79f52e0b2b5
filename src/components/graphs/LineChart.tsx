import { View } from 'react-native';
import { Line, Path, Svg } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { useContentColor, useFillColor, useSurfaceColor } from '@/components/ui/theme';
import { useLocalizer } from '@/contexts/useLocalizer';
import { buildChartPaths, type ChartFrame, type ChartPoint } from '@/lib/graphs/chartGeometry';
import { getRangeFraction } from '@/lib/math/range';
import type { NumberRange } from '@/types/common.types';
import type { Tone } from '@/types/theme.types';

/** The plot is stretched from this width to its container's, so it needs no layout pass before a capture. */
const VIEW_BOX_WIDTH = 290;

/** Half the height of an axis label, which centres each label on its grid line. */
const VERTICAL_INSET = 8;

interface ChartSeries {
  points: ChartPoint[];
  tone: Tone;
}

interface LineChartProps {
  /** A single series is drawn with a filled area. */
  series: ChartSeries[];
  xRange: NumberRange;
  yRange: NumberRange;
  /** Dashed vertical lines. */
  markerXs?: number[];
  height?: number;
  /** The chart in words, for screen readers. */
  description: string;
}

export function LineChart({
  series,
  xRange,
  yRange,
  markerXs = [],
  height = 72,
  description,
}: LineChartProps) {
  const { formatPlainNumber } = useLocalizer();
  const gridColor = useSurfaceColor('border');
  const markerColor = useContentColor('muted');
  const frame = { xRange, yRange, width: VIEW_BOX_WIDTH, height };
  const outerHeight = height + 2 * VERTICAL_INSET;

  return (
    <View accessible role="img" aria-label={description} className="flex-row gap-1.5">
      <View className="min-w-8 items-end justify-between">
        {[yRange.max, (yRange.max + yRange.min) / 2, yRange.min].map((tick, index) => (
          <Text key={index} variant="axis" tone="muted">
            {formatPlainNumber(tick)}
          </Text>
        ))}
      </View>
      <View className="flex-1">
        <Svg
          width="100%"
          height={outerHeight}
          viewBox={`-2 ${-VERTICAL_INSET} ${VIEW_BOX_WIDTH + 4} ${outerHeight}`}
          preserveAspectRatio="none"
        >
          {[0, height / 2, height].map((y) => (
            <Line key={y} x2={VIEW_BOX_WIDTH} y1={y} y2={y} stroke={gridColor} />
          ))}
          {markerXs.map((markerX) => {
            const x = getRangeFraction(markerX, xRange) * VIEW_BOX_WIDTH;
            return (
              <Line key={markerX} x1={x} x2={x} y2={height} stroke={markerColor} strokeDasharray={[3, 3]} />
            );
          })}
          {series.map(({ points, tone }) => (
            <SeriesPaths key={tone} points={points} tone={tone} frame={frame} hasArea={series.length === 1} />
          ))}
        </Svg>
      </View>
    </View>
  );
}

function SeriesPaths({
  points,
  tone,
  frame,
  hasArea,
}: ChartSeries & { frame: ChartFrame; hasArea: boolean }) {
  const color = useFillColor(tone);
  const { linePath, areaPath } = buildChartPaths(points, frame);
  return (
    <>
      {hasArea && <Path d={areaPath} fill={color} fillOpacity={0.13} />}
      <Path
        testID="chart-line"
        d={linePath}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
    </>
  );
}
