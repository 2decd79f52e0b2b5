import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import type { Tone } from '@/types/theme.types';
import { Icon } from './Icon';
import { TONE_STYLES } from './theme';

interface IconBadgeProps {
  icon: LucideIcon;
  tone?: Tone;
  isLarge?: boolean;
}

export function IconBadge({ icon, tone = 'accent', isLarge = false }: IconBadgeProps) {
  return (
    <View
      className={clsx(
        'items-center justify-center',
        isLarge ? 'size-22 rounded-[28px]' : 'size-10 rounded-xl',
        TONE_STYLES[tone].tint,
      )}
    >
      <Icon icon={icon} tone={tone} size={isLarge ? 40 : 20} />
    </View>
  );
}
