import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '@/components/ui/Text';
import { useTextSpace } from '@/components/ui/useTextSpace';

interface TabLayoutProps {
  title: string;
  hasSmallTitle?: boolean;
  headerActions?: ReactNode;
  children: ReactNode;
}

/** The frame of the four tabs. */
export function TabLayout({ title, hasSmallTitle = false, headerActions, children }: TabLayoutProps) {
  const insets = useSafeAreaInsets();
  const titleVariant = useTextSpace() === 'regular' && !hasSmallTitle ? 'display' : 'title';
  return (
    <View className="flex-1 bg-background">
      <View className="rounded-b-3xl bg-surface" style={{ paddingTop: insets.top }}>
        <View className="min-h-[76px] flex-row items-center gap-2 py-3 pr-4 pl-5">
          <Text variant={titleVariant} role="heading" maxFontSizeMultiplier={1.2} className="flex-1">
            {title}
          </Text>
          {headerActions}
        </View>
      </View>
      {children}
    </View>
  );
}
