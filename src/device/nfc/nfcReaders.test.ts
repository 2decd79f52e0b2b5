import NfcManager, { NfcError, NfcTech } from 'react-native-nfc-manager';
import { createAndroidNfcReader } from './androidNfcReader';
import { createIosNfcReader } from './iosNfcReader';

// Importing the real library throws without its native module.
jest.mock('react-native-nfc-manager', () => {
  const methodNames = [
    'start',
    'isEnabled',
    'registerTagEvent',
    'unregisterTagEvent',
    'requestTechnology',
    'restartTechnologyRequestIOS',
    'cancelTechnologyRequest',
    'getTag',
    'setEventListener',
    'setAlertMessageIOS',
  ];
  return {
    __esModule: true,
    default: Object.fromEntries(methodNames.map((name) => [name, jest.fn(() => Promise.resolve())])),
    NfcAdapter: {
      FLAG_READER_NFC_A: 1,
      FLAG_READER_NFC_B: 2,
      FLAG_READER_NFC_F: 4,
      FLAG_READER_NFC_V: 8,
      FLAG_READER_SKIP_NDEF_CHECK: 0x80,
    },
    NfcError: { UserCancel: class extends Error {}, SystemBusy: class extends Error {} },
    NfcEvents: { StateChanged: 'StateChanged', SessionClosed: 'SessionClosed' },
    NfcTech: {
      NfcA: 'NfcA',
      NfcB: 'NfcB',
      NfcF: 'NfcF',
      NfcV: 'NfcV',
      IsoDep: 'IsoDep',
      MifareIOS: 'mifare',
      Iso15693IOS: 'iso15693',
      FelicaIOS: 'felica',
    },
  };
});
jest.useFakeTimers();

const manager = jest.mocked(NfcManager);

async function emitNativeEvent() {
  const listener: unknown = manager.setEventListener.mock.lastCall?.[1];
  (listener as (error: null) => void)(null);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  manager.isEnabled.mockResolvedValue(true);
  manager.requestTechnology.mockResolvedValue(NfcTech.NfcA);
  manager.restartTechnologyRequestIOS.mockResolvedValue(NfcTech.MifareIOS);
  manager.getTag.mockResolvedValue({ id: '04a23f', ndefMessage: [] });
});

describe('Android', () => {
  test('registers reader mode for A, B, F and V without the NDEF check', async () => {
    createAndroidNfcReader().subscribe(jest.fn(), jest.fn());
    await jest.advanceTimersByTimeAsync(0);
    expect(manager.registerTagEvent).toHaveBeenCalledWith({
      isReaderModeEnabled: true,
      readerModeFlags: 0x8f,
    });
  });

  test('does not register after a fast enter and leave', async () => {
    createAndroidNfcReader().subscribe(jest.fn(), jest.fn())();
    await jest.advanceTimersByTimeAsync(0);
    expect(manager.registerTagEvent).not.toHaveBeenCalled();
  });

  test('registers when NFC is switched on', async () => {
    manager.isEnabled.mockResolvedValueOnce(false);
    createAndroidNfcReader().subscribe(jest.fn(), jest.fn());
    await jest.advanceTimersByTimeAsync(0);
    await emitNativeEvent();
    expect(manager.registerTagEvent).toHaveBeenCalledTimes(1);
  });

  test('reads a card without NDEF data', async () => {
    await expect(createAndroidNfcReader().readTag('')).resolves.toEqual({
      tagType: 'NFC-A',
      uid: '04:A2:3F',
    });
    expect(manager.requestTechnology).toHaveBeenCalledWith(['NfcA', 'NfcB', 'NfcF', 'NfcV']);
    expect(manager.getTag).toHaveBeenCalledWith({ readNdef: false });
  });

  test('a tag that does not connect is unreadable although it has an id', async () => {
    manager.requestTechnology.mockResolvedValue(null);
    await expect(createAndroidNfcReader().readTag('')).resolves.toBe('unreadable');
  });

  test('releases a completed request', async () => {
    await createAndroidNfcReader().readTag('');
    expect(manager.cancelTechnologyRequest).toHaveBeenCalledTimes(1);
  });

  test('maps UserCancel to cancelled', async () => {
    manager.requestTechnology.mockRejectedValue(new NfcError.UserCancel());
    await expect(createAndroidNfcReader().readTag('')).resolves.toBe('cancelled');
  });
});

describe('iOS', () => {
  test('does not open an NDEF-only session', () => {
    createIosNfcReader().subscribe(jest.fn(), jest.fn());
    expect(manager.registerTagEvent).not.toHaveBeenCalled();
  });

  test('reads the idm of a FeliCa card', async () => {
    const felicaTag = { idm: '012e4c', ndefMessage: [] };
    manager.requestTechnology.mockResolvedValue(NfcTech.FelicaIOS);
    manager.getTag.mockResolvedValue(felicaTag);
    await expect(createIosNfcReader().readTag('')).resolves.toEqual({ tagType: 'FeliCa', uid: '01:2E:4C' });
  });

  test('restarts the session after a success', async () => {
    const reader = createIosNfcReader();
    await reader.readTag('');
    await reader.readTag('');
    expect(manager.restartTechnologyRequestIOS).toHaveBeenCalledTimes(1);
  });

  test('opens a new session after a cancel', async () => {
    const reader = createIosNfcReader();
    await reader.readTag('');
    await reader.cancelRead();
    await reader.readTag('');
    expect(manager.requestTechnology).toHaveBeenCalledTimes(2);
  });

  test('retries while the system is busy', async () => {
    manager.requestTechnology.mockRejectedValueOnce(new NfcError.SystemBusy());
    const result = createIosNfcReader().readTag('');
    await jest.advanceTimersByTimeAsync(500);
    await expect(result).resolves.toMatchObject({ uid: '04:A2:3F' });
  });

  test('closing the sheet between attempts cancels the next read', async () => {
    const reader = createIosNfcReader();
    reader.subscribe(jest.fn(), jest.fn());
    await reader.readTag('');
    await emitNativeEvent();
    await expect(reader.readTag('')).resolves.toBe('cancelled');
  });
});
