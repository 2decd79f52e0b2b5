import { noop } from 'es-toolkit';
import NfcManager, { NfcAdapter, NfcEvents, NfcTech } from 'react-native-nfc-manager';
import type { NfcReader } from '@/types/nfc.types';
import { readRequestedTag } from './readRequestedTag';

/** Requesting Ndef would fail for access cards, which have no NDEF data. */
const TECHNOLOGIES = [NfcTech.NfcA, NfcTech.NfcB, NfcTech.NfcF, NfcTech.NfcV];

const READER_MODE_OPTIONS = {
  isReaderModeEnabled: true,
  readerModeFlags:
    NfcAdapter.FLAG_READER_NFC_A |
    NfcAdapter.FLAG_READER_NFC_B |
    NfcAdapter.FLAG_READER_NFC_F |
    NfcAdapter.FLAG_READER_NFC_V |
    NfcAdapter.FLAG_READER_SKIP_NDEF_CHECK,
};

export function createAndroidNfcReader(): NfcReader {
  let pendingCancel = Promise.resolve();

  function cancelRead(): Promise<void> {
    pendingCancel = NfcManager.cancelTechnologyRequest();
    return pendingCancel;
  }

  return {
    emitsOnlyOnChange: true,
    isAvailable: () => NfcManager.isSupported(),

    // The subscription holds the registration. A request that registers by itself unregisters one second after
    // its cancellation, which would disable the next attempt.
    subscribe(onSample, onError) {
      let isSubscribed = true;

      async function reportState() {
        const isEnabled = await NfcManager.isEnabled();
        if (isEnabled && isSubscribed) await NfcManager.registerTagEvent(READER_MODE_OPTIONS);
        if (isSubscribed) onSample({ isEnabled });
      }

      NfcManager.setEventListener(NfcEvents.StateChanged, () => void reportState().catch(onError));
      NfcManager.start().then(reportState).catch(onError);
      return () => {
        isSubscribed = false;
        NfcManager.setEventListener(NfcEvents.StateChanged, null);
        NfcManager.unregisterTagEvent().catch(onError);
      };
    },

    async readTag() {
      await pendingCancel;
      const result = await readRequestedTag(NfcManager.requestTechnology(TECHNOLOGIES));
      // A completed request blocks the next one until it is cancelled.
      if (result !== 'cancelled') void cancelRead();
      return result;
    },
    cancelRead,
    showPrompt: noop,
  };
}
