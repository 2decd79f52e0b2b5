import { clsx } from 'clsx';
import { View } from 'react-native';
import type { Tone } from '@/types/theme.types';
import { TONE_STYLES } from './theme';

/** Decorative: the text beside it states the value. fraction is from 0 to 1. */
export function ProgressBar({ fraction, tone = 'accent' }: { fraction: number; tone?: Tone }) {
  return (
    <View aria-hidden className="h-2 overflow-hidden rounded-full bg-raised">
      <View
        className={clsx('h-2 rounded-full', TONE_STYLES[tone].fill)}
        style={{ width: `${fraction * 100}%` }}
      />
    </View>
  );
}
