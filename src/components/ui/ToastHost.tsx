import { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';
import { useUniwind } from 'uniwind';
import { useContentColor, useSurfaceColor } from './theme';

/** Keeps a toast above the action bar and the tab bar. */
const BOTTOM_BAR_CLEARANCE = 96;

const TOAST_ANIMATION = { enter: FadeInDown, exit: FadeOut };

export function ToastHost() {
  const { theme } = useUniwind();
  const insets = useSafeAreaInsets();
  const backgroundColor = useSurfaceColor(theme === 'dark' ? 'raised' : 'surface');
  const borderColor = useSurfaceColor('border');
  const textColor = useContentColor('foreground');

  return (
    <Toaster
      theme={theme}
      position="bottom-center"
      offset={insets.bottom + BOTTOM_BAR_CLEARANCE}
      duration={2000}
      animation={TOAST_ANIMATION}
      visibleToasts={1}
      // On iOS the overlay window would keep VoiceOver out of the app while a toast is shown.
      fullWindowOverlay={false}
      toastOptions={{
        style: { backgroundColor, borderColor, borderWidth: 1, borderRadius: 20 },
        titleStyle: { color: textColor, fontFamily: 'Inter', fontSize: 15 },
      }}
    />
  );
}
