import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTextSpace } from '@/components/ui/useTextSpace';
import { useAppNavigation } from '@/contexts/useAppNavigation';
import { useLocalizer } from '@/contexts/useLocalizer';
import { ActionBar } from './ActionBar';

interface StackLayoutProps {
  title: string;
  subtitle?: string;
  /** Makes the title block a button that changes what the subtitle shows. */
  subtitleAction?: { label: string; onPress: () => void };
  headerActions?: ReactNode;
  /** The buttons of the action bar. */
  actions?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen that opens over the tabs. */
export function StackLayout({
  title,
  subtitle,
  subtitleAction,
  headerActions,
  actions,
  children,
}: StackLayoutProps) {
  const { t } = useLocalizer();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const titleVariant = useTextSpace() === 'compact' ? 'heading' : 'title';

  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingBottom: actions ? 0 : insets.bottom }}
    >
      <View className="flex-row items-center gap-2 px-4 pt-3 pb-1.5">
        <IconButton icon={ArrowLeft} label={t('common.back')} onPress={() => navigation.goBack()} />
        <View className="ml-1 min-h-12 flex-1 justify-center">
          <Text variant={titleVariant} role="heading" numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <View className="flex-row items-center gap-1">
              <Text
                variant="caption"
                tone="muted"
                numberOfLines={2}
                maxFontSizeMultiplier={1.5}
                className="shrink"
              >
                {subtitle}
              </Text>
              {subtitleAction && <Icon icon={ChevronDown} tone="muted" size={16} />}
            </View>
          ) : null}
          {subtitleAction && (
            <Touchable
              role="button"
              aria-label={subtitleAction.label}
              onPress={subtitleAction.onPress}
              className="absolute inset-0 active:bg-background active:opacity-40"
            />
          )}
        </View>
        {headerActions}
      </View>
      {children}
      {actions ? <ActionBar>{actions}</ActionBar> : null}
    </View>
  );
}
