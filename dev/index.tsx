import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { Suspense } from 'react';
import { Platform } from 'react-native';
import { DevApp } from './DevApp';
import type { Host } from './host.types';

/** Each host is loaded on demand, because its libraries fail on import on the other platform. */
async function loadHost(): Promise<Host> {
  if (Platform.OS === 'web') return (await import('./browser/createBrowserHost')).createBrowserHost();
  return (await import('./createPhoneHost')).createPhoneHost();
}

const hostPromise = loadHost();

registerRootComponent(() => (
  <Suspense>
    <DevApp hostPromise={hostPromise} />
  </Suspense>
));
