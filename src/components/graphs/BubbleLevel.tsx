import { View } from 'react-native';
import { useAnimatedProps } from 'react-native-reanimated';
import { Circle, G, Line, Svg } from 'react-native-svg';
import { useContentColor, useFillColor, useSurfaceColor } from '@/components/ui/theme';
import { useLocalizer } from '@/contexts/useLocalizer';
import { computeBubbleOffset } from '@/lib/motion/computeBubbleOffset';
import { isWithinTolerance } from '@/lib/motion/tilt';
import type { LevelPayload } from '@/types/motion.types';
import { AnimatedCircle, ProgressArc } from './ProgressArc';
import { useAnimatedNumber } from './useAnimatedNumber';

const VIAL_RADIUS = 136;
const BUBBLE_RADIUS = 24;
/** The bubble touches this ring from inside at exactly the tolerance. */
const TOLERANCE_RING_RADIUS = 38;
const BUBBLE_SCALE = {
  toleranceDistance: TOLERANCE_RING_RADIUS - BUBBLE_RADIUS,
  maxDistance: VIAL_RADIUS - BUBBLE_RADIUS,
};
const ANIMATION_DURATION_MS = 160;

/** steadyFraction, from 0 to 1, fills the outer ring. */
export function BubbleLevel({ payload, steadyFraction }: { payload: LevelPayload; steadyFraction: number }) {
  const { t, formatNumber } = useLocalizer();
  const vialColor = useSurfaceColor('raised');
  const gridColor = useContentColor('muted');
  const color = useFillColor(isWithinTolerance(payload) ? 'success' : 'accent');

  const offset = computeBubbleOffset(payload, BUBBLE_SCALE);
  const bubbleX = useAnimatedNumber(offset.x, ANIMATION_DURATION_MS);
  const bubbleY = useAnimatedNumber(offset.y, ANIMATION_DURATION_MS);
  const bubbleProps = useAnimatedProps(() => ({ cx: bubbleX.get(), cy: bubbleY.get() }));
  const ringFraction = useAnimatedNumber(steadyFraction, ANIMATION_DURATION_MS);
  const description = t('level.bubbleDescription', {
    roll: formatNumber(payload.roll, 1),
    pitch: formatNumber(payload.pitch, 1),
  });

  return (
    <View accessible role="img" aria-label={description} className="h-[272px]">
      <Svg width="100%" height="100%" viewBox="-145 -145 290 290">
        <Circle r={VIAL_RADIUS} fill={vialColor} />
        <G fill="none" stroke={gridColor} strokeOpacity={0.35}>
          <Circle r={70} />
          <Circle r={103} />
          <Line x1={-VIAL_RADIUS} x2={VIAL_RADIUS} />
          <Line y1={-VIAL_RADIUS} y2={VIAL_RADIUS} />
        </G>
        <Circle r={TOLERANCE_RING_RADIUS} fill="none" stroke={color} strokeWidth={2} />
        <AnimatedCircle r={BUBBLE_RADIUS} fill={color} animatedProps={bubbleProps} />
        {steadyFraction > 0 && (
          <ProgressArc
            fraction={ringFraction}
            startDeg={0}
            sweepDeg={360}
            radius={VIAL_RADIUS + 6}
            thickness={5}
            color={color}
          />
        )}
      </Svg>
    </View>
  );
}
