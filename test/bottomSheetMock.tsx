import { Portal, PortalProvider } from '@gorhom/portal';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';

function BottomSheetModal({
  children,
  onChange,
}: {
  children: ReactNode;
  onChange: (index: number) => void;
}) {
  useEffect(() => onChange(0), [onChange]);
  return (
    <Portal>
      <View>{children}</View>
    </Portal>
  );
}

/** The official mock, with the portal of the real library, so that a sheet sees the same contexts as on a phone. */
export const bottomSheetMock = {
  ...jest.requireActual<object>('@gorhom/bottom-sheet/mock'),
  BottomSheetModalProvider: PortalProvider,
  BottomSheetModal,
};
