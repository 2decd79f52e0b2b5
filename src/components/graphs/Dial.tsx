import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnimatedProps } from 'react-native-reanimated';
import { G, Path, Svg } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { useFillColor, useSurfaceColor } from '@/components/ui/theme';
import { useLocalizer } from '@/contexts/useLocalizer';
import { buildSegmentPath, DIAL_SWEEP_DEG, getDialAngle, getDialPoint } from '@/lib/graphs/dialGeometry';
import { getRangeFraction } from '@/lib/math/range';
import type { NumberRange } from '@/types/common.types';
import type { Tone } from '@/types/theme.types';
import { AnimatedCircle, ProgressArc } from './ProgressArc';
import { useAnimatedNumber } from './useAnimatedNumber';

const SIZE = { width: 256, height: 228 };
const CENTER = { x: 128, y: 132 };

const ARC = { radius: 97, thickness: 16 };
const ZONE_RING = { radius: 113, thickness: 4 };
const TICK_LABEL_SIZE = { width: 44, height: 16 };
/** Labels are wider than high, so they stand on a slightly flattened circle. */
const TICK_CIRCLE_FLATTENING = 0.95;
/** The track extends past both ends by the round cap of the value arc. */
const TRACK_PATH = buildSegmentPath({ ...ARC, startFraction: -0.02, endFraction: 1.02 });

export interface DialZone extends NumberRange {
  tone: Tone;
}

interface DialProps {
  /** The arc clamps value to range. Null leaves the arc empty. */
  value: number | null;
  fractionDigits?: number;
  caption: string;
  range: NumberRange;
  ticks: number[];
  zones?: DialZone[];
  tone: Tone;
  /** The reading in words, for screen readers. */
  description: string;
  /** Shown in the gap at the bottom of the arc. */
  children?: ReactNode;
}

export function Dial({
  value,
  fractionDigits,
  caption,
  range,
  ticks,
  zones = [],
  tone,
  description,
  children,
}: DialProps) {
  const { formatNumber } = useLocalizer();
  const trackColor = useSurfaceColor('raised');
  const tickRadius = zones.length > 0 ? 134 : 125;
  const formattedValue = formatNumber(value, fractionDigits);

  return (
    <View accessible role="img" aria-label={description} className="self-center" style={SIZE}>
      <Svg {...SIZE}>
        <G transform={`translate(${CENTER.x} ${CENTER.y})`}>
          {zones.map((zone) => (
            <ZoneSegment key={zone.min} zone={zone} range={range} />
          ))}
          <Path d={TRACK_PATH} fill={trackColor} />
          {value !== null && <ValueArc fraction={getRangeFraction(value, range)} tone={tone} />}
        </G>
      </Svg>
      {ticks.map((tick) => {
        const { x, y } = getDialPoint(getRangeFraction(tick, range), tickRadius);
        const position = {
          left: CENTER.x + x - TICK_LABEL_SIZE.width / 2,
          top: CENTER.y + y * TICK_CIRCLE_FLATTENING - TICK_LABEL_SIZE.height / 2,
        };
        return (
          <Text
            key={tick}
            variant="axis"
            tone="muted"
            className="absolute text-center"
            style={[position, { width: TICK_LABEL_SIZE.width }]}
          >
            {formatNumber(tick)}
          </Text>
        );
      })}
      <View className="absolute top-[82px] right-0 left-0 items-center">
        <Text variant={formattedValue.length > 4 ? 'longReading' : 'reading'}>{formattedValue}</Text>
        <Text variant="dialCaption" tone="muted">
          {caption}
        </Text>
      </View>
      <View className="absolute top-[188px] right-0 left-0 items-center">{children}</View>
    </View>
  );
}

function ZoneSegment({ zone, range }: { zone: DialZone; range: NumberRange }) {
  const path = buildSegmentPath({
    ...ZONE_RING,
    startFraction: getRangeFraction(zone.min, range),
    endFraction: getRangeFraction(zone.max, range),
  });
  return <Path d={path} fill={useFillColor(zone.tone)} />;
}

function ValueArc({ fraction, tone }: { fraction: number; tone: Tone }) {
  const animatedFraction = useAnimatedNumber(fraction, 300);
  const knobProps = useAnimatedProps(() => {
    const angle = getDialAngle(animatedFraction.get());
    return { cx: ARC.radius * Math.sin(angle), cy: -ARC.radius * Math.cos(angle) };
  });
  const color = useFillColor(tone);

  return (
    <>
      <ProgressArc
        {...ARC}
        fraction={animatedFraction}
        startDeg={-DIAL_SWEEP_DEG / 2}
        sweepDeg={DIAL_SWEEP_DEG}
        color={color}
      />
      <AnimatedCircle
        r={6.25}
        fill={useSurfaceColor('surface')}
        stroke={color}
        strokeWidth={3.5}
        animatedProps={knobProps}
      />
    </>
  );
}
