import { Portal, PortalProvider } from '@gorhom/portal';
import type { ReactNode } from 'react';
import { View } from 'react-native';

/** The official mock, with the portal of the real library, so that a sheet sees the same contexts as on a phone. */
export const bottomSheetMock = {
  ...jest.requireActual<object>('@gorhom/bottom-sheet/mock'),
  BottomSheetModalProvider: PortalProvider,
  BottomSheetModal: ({ children }: { children: ReactNode }) => (
    <Portal>
      <View>{children}</View>
    </Portal>
  ),
};
