import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/App';
import { createDevice } from '@/device/createDevice';

const device = createDevice();

registerRootComponent(() => createElement(App, { device }));
