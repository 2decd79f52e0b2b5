import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import { Circle, G } from 'react-native-svg';

export const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressArcProps {
  /** From 0 to 1. */
  fraction: SharedValue<number>;
  /** Clockwise from the top. */
  startDeg: number;
  sweepDeg: number;
  radius: number;
  thickness: number;
  color: string;
}

/** An arc around the SVG origin. */
export function ProgressArc({ fraction, startDeg, sweepDeg, radius, thickness, color }: ProgressArcProps) {
  const circumference = 2 * Math.PI * radius;
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - (fraction.get() * sweepDeg) / 360),
  }));

  // An SVG circle starts at the 3 o'clock position.
  return (
    <G transform={`rotate(${startDeg - 90})`}>
      <AnimatedCircle
        r={radius}
        fill="none"
        stroke={color}
        strokeWidth={thickness}
        strokeLinecap="round"
        strokeDasharray={[circumference, circumference * 2]}
        animatedProps={animatedProps}
      />
    </G>
  );
}
