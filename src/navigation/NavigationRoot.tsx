import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useUniwind } from 'uniwind';
import { useHasOpenSheet } from '@/components/ui/sheet/sheetStack';
import { useSurfaceColor } from '@/components/ui/theme';
import { RootStack } from './RootStack';

export function NavigationRoot() {
  const isDark = useUniwind().theme === 'dark';
  const background = useSurfaceColor('background');
  const baseTheme = isDark ? DarkTheme : DefaultTheme;

  // A sheet renders under BottomSheetModalProvider, so it sees only the contexts that are provided above it.
  return (
    <NavigationContainer
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}
      documentTitle={{ enabled: false }}
    >
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <BottomSheetModalProvider>
        <BehindSheets>
          <RootStack />
        </BehindSheets>
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}

/** Keeps screen readers inside an open sheet. */
function BehindSheets({ children }: { children: ReactNode }) {
  return (
    <View aria-hidden={useHasOpenSheet()} collapsable={false} className="flex-1">
      {children}
    </View>
  );
}
