import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import type { Tone } from '@/types/theme.types';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONE_STYLES } from './theme';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  isSmall?: boolean;
}

export function Pill({ label, tone = 'accent', icon, isSmall = false }: PillProps) {
  return (
    <View
      className={clsx(
        'max-w-full flex-row items-center gap-1.5 rounded-2xl px-3 py-[5px]',
        TONE_STYLES[tone].tint,
      )}
    >
      {icon && <Icon icon={icon} tone={tone} size={isSmall ? 12 : 16} />}
      <Text variant={isSmall ? 'tag' : 'pill'} tone={tone} className="shrink text-center">
        {label}
      </Text>
    </View>
  );
}
