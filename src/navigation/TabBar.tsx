import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Building2 from 'lucide-react-native/icons/building-2';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import House from 'lucide-react-native/icons/house';
import Settings from 'lucide-react-native/icons/settings';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLocalizer } from '@/contexts/useLocalizer';

const TABS = [
  { name: 'home', icon: House },
  { name: 'targets', icon: Building2 },
  { name: 'records', icon: ClipboardList },
  { name: 'settings', icon: Settings },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useLocalizer();
  return (
    <View
      role="tablist"
      className="-mx-px flex-row rounded-t-3xl border border-b-0 border-border bg-surface px-1"
      style={{ paddingBottom: insets.bottom }}
    >
      {TABS.map(({ name, icon }) => {
        const isSelected = state.routes[state.index]?.name === name;
        const tone = isSelected ? 'foreground' : 'muted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            className="flex-1 items-center gap-1 py-3.5 active:opacity-70"
          >
            <Icon icon={icon} tone={tone} size={24} />
            <Text variant="axis" tone={tone} className="text-center">
              {t(`common.tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
