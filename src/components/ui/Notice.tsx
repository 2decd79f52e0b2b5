import { clsx } from 'clsx';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONE_STYLES } from './theme';

export function Notice({ message, tone }: { message: string; tone: 'accent' | 'warning' | 'danger' }) {
  return (
    <View
      accessible
      role={tone === 'danger' ? 'alert' : 'note'}
      aria-live="polite"
      className={clsx('w-full flex-row items-center gap-3 rounded-2xl px-4 py-3', TONE_STYLES[tone].tint)}
    >
      <Icon icon={tone === 'accent' ? Info : TriangleAlert} tone={tone} />
      <Text variant="caption" className="flex-1">
        {message}
      </Text>
    </View>
  );
}

export function Footnote({ children }: { children: string }) {
  return (
    <Text variant="caption" tone="muted" className="px-2 text-center">
      {children}
    </Text>
  );
}
