import './global.css';
import { attempt } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { RecordCaptureHost } from '@/components/capture/RecordCaptureHost';
import { ToastHost } from '@/components/ui/ToastHost';
import { useApplySettings } from '@/contexts/useApplySettings';
import { DeviceContext } from '@/contexts/useDevice';
import { ServicesContext } from '@/contexts/useServices';
import { NavigationRoot } from '@/navigation/NavigationRoot';
import { NewerFormatScreen, RecoveryScreen } from '@/screens/recovery/Recovery.screen';
import { createCaptureQueue } from '@/services/captureQueue';
import { createServices } from '@/services/createServices';
import { hasNewerFormat } from '@/services/storage/jsonStore';
import type { Device } from '@/types/device.types';

export function App({ device }: { device: Device }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <DeviceContext value={device}>
            <ErrorBoundary FallbackComponent={RecoveryScreen}>
              <StoreGate device={device} />
            </ErrorBoundary>
          </DeviceContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function StoreGate({ device }: { device: Device }) {
  return hasNewerFormat(device.keyValueStore) ? <NewerFormatScreen /> : <AppContent device={device} />;
}

/** Opens the store when it mounts, so that recovering from an error starts from what is stored. */
function AppContent({ device }: { device: Device }) {
  const [captureQueue] = useState(createCaptureQueue);
  const [services] = useState(() => createServices(device, captureQueue));
  useApplySettings(services.settings);

  useEffect(() => {
    // A failed cleanup must not stop the app. It runs again before the next export.
    attempt(services.sharing.deleteExpiredExports);
  }, [services]);

  return (
    <ServicesContext value={services}>
      <RecordCaptureHost queue={captureQueue} />
      <NavigationRoot />
      <ToastHost />
    </ServicesContext>
  );
}
