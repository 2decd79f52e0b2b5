import { openSettings, sendIntent } from 'expo-linking';
import { Platform } from 'react-native';
import { createSystemSettings } from './systemSettings';

jest.mock('expo-linking', () => ({ openSettings: jest.fn(), sendIntent: jest.fn(() => Promise.resolve()) }));

test('opens the NFC page on Android', async () => {
  await createSystemSettings().openPage('nfc');
  expect(sendIntent).toHaveBeenCalledWith('android.settings.NFC_SETTINGS');
});

test("opens the app's page when Android does not resolve the intent", async () => {
  jest.mocked(sendIntent).mockRejectedValueOnce(new Error('Could not launch Intent'));
  await createSystemSettings().openPage('airplaneMode');
  expect(openSettings).toHaveBeenCalled();
});

test("opens the app's page on iOS", async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  await createSystemSettings().openPage('location');
  expect(openSettings).toHaveBeenCalled();
});
