import { readFileSync } from 'node:fs';
import { Uniwind } from 'uniwind';

jest.mock('../src/global.css', () => ({}));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual<object>('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);
jest.mock(
  '@gorhom/bottom-sheet',
  () => jest.requireActual<{ bottomSheetMock: object }>('./bottomSheetMock').bottomSheetMock,
);
// @shopify/flash-list/jestSetup 2.0.2 sets FlashList to undefined; only its layout mock is reproduced here.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 64 }),
}));

// Jest does not compile global.css, so useCSSVariable gets the values from its text.
const colorTokens = readFileSync('src/global.css', 'utf8').matchAll(/(--color-[\w-]+): (#\w+)/g);
for (const [, name = '', value = ''] of colorTokens) {
  Uniwind.updateCSSVariables('light', { [name]: value });
  Uniwind.updateCSSVariables('dark', { [name]: value });
}

// A warning from React or a library fails the test that caused it.
const consoleMessages: unknown[][] = [];
beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation((...message) => consoleMessages.push(message));
  jest.spyOn(console, 'warn').mockImplementation((...message) => consoleMessages.push(message));
});
afterEach(() => {
  expect(consoleMessages.splice(0)).toEqual([]);
});
