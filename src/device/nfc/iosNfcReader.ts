import { delay, noop } from 'es-toolkit';
import NfcManager, { NfcError, NfcEvents, NfcTech } from 'react-native-nfc-manager';
import type { NfcReader, NfcReadResult } from '@/types/nfc.types';
import { readRequestedTag } from './readRequestedTag';

const TECHNOLOGIES = [NfcTech.MifareIOS, NfcTech.IsoDep, NfcTech.Iso15693IOS, NfcTech.FelicaIOS];

/** A new session is refused as busy until the previous system sheet has closed. */
const BUSY_RETRY_DELAY_MS = 500;

/** One system sheet serves consecutive reads, until cancelRead or the user closes it. */
export function createIosNfcReader(): NfcReader {
  let sessionState: 'closed' | 'open' | 'closedByUser' = 'closed';
  let cancellation = new AbortController();

  async function openSession(alertMessage: string, signal: AbortSignal): Promise<NfcReadResult> {
    while (!signal.aborted) {
      try {
        return await readRequestedTag(NfcManager.requestTechnology(TECHNOLOGIES, { alertMessage }));
      } catch (error) {
        if (!(error instanceof NfcError.SystemBusy)) throw error;
        await delay(BUSY_RETRY_DELAY_MS);
      }
    }
    return 'cancelled';
  }

  /** setAlertMessageIOS rejects when no sheet is open, and the app's own prompt is visible then. */
  function showPrompt(prompt: string) {
    NfcManager.setAlertMessageIOS(prompt).catch(noop);
  }

  return {
    emitsOnlyOnChange: true,
    isAvailable: () => NfcManager.isSupported(),

    // iOS has no NFC switch. The event has no error when the sheet was cancelled.
    subscribe(onSample, onError) {
      NfcManager.setEventListener(NfcEvents.SessionClosed, (error: unknown) => {
        if (sessionState === 'open') sessionState = error ? 'closed' : 'closedByUser';
      });
      NfcManager.start().catch(onError);
      onSample({ isEnabled: true });
      return () => NfcManager.setEventListener(NfcEvents.SessionClosed, null);
    },

    async readTag(prompt) {
      if (sessionState === 'closedByUser') return 'cancelled';
      if (sessionState === 'open') {
        showPrompt(prompt);
        return readRequestedTag(NfcManager.restartTechnologyRequestIOS());
      }
      const result = await openSession(prompt, cancellation.signal);
      if (result !== 'cancelled') sessionState = 'open';
      return result;
    },

    cancelRead() {
      cancellation.abort();
      cancellation = new AbortController();
      sessionState = 'closed';
      return NfcManager.cancelTechnologyRequest();
    },
    showPrompt,
  };
}
