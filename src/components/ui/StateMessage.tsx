import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/types/theme.types';
import { IconBadge } from './IconBadge';
import { Text } from './Text';

interface StateMessageProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
  /** The action that helps. */
  children?: ReactNode;
}

/** An empty, waiting, blocked or failed state that fills the screen. */
export function StateMessage({ icon, tone, title, message, children }: StateMessageProps) {
  return (
    <View className="grow items-center justify-center gap-2 px-4 pt-6 pb-12">
      <IconBadge icon={icon} tone={tone} isLarge />
      <Text variant="title" role="heading" className="mt-3 max-w-full text-center">
        {title}
      </Text>
      <Text tone="muted" className="max-w-full text-center">
        {message}
      </Text>
      {/* Without a definite width here, Yoga would let a Button grow to the height of the screen. */}
      <View className="mt-3 w-full max-w-72 gap-1">{children}</View>
    </View>
  );
}
