import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import type { ContentTone } from '@/types/theme.types';
import { useContentColor } from './theme';

interface IconProps {
  icon: LucideIcon;
  tone?: ContentTone;
  size?: number;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ icon: Glyph, tone = 'foreground', size = 20 }: IconProps) {
  return (
    <View aria-hidden>
      <Glyph color={useContentColor(tone)} size={size} />
    </View>
  );
}
