import NfcManager, { NfcError, NfcTech } from 'react-native-nfc-manager';
import type { NfcReadResult } from '@/types/nfc.types';

const TAG_TYPE_NAMES: Partial<Record<NfcTech, string>> = {
  [NfcTech.NfcA]: 'NFC-A',
  [NfcTech.NfcB]: 'NFC-B',
  [NfcTech.NfcF]: 'FeliCa',
  [NfcTech.NfcV]: 'NFC-V',
  [NfcTech.IsoDep]: 'ISO-DEP',
  [NfcTech.MifareIOS]: 'MIFARE',
  [NfcTech.Iso15693IOS]: 'NFC-V',
  [NfcTech.FelicaIOS]: 'FeliCa',
};

/** Turns a pending technology request into its result. */
export async function readRequestedTag(request: Promise<NfcTech | null>): Promise<NfcReadResult> {
  try {
    // Android resolves with no technology when a tag appeared but did not connect.
    const technology = await request;
    if (!technology) return 'unreadable';

    // iOS gives a FeliCa card's identifier as idm.
    const tag: { id?: string; idm?: string } | null = await NfcManager.getTag({ readNdef: false });
    return { tagType: TAG_TYPE_NAMES[technology] ?? technology, uid: formatUid(tag?.id ?? tag?.idm) };
  } catch (error) {
    if (error instanceof NfcError.UserCancel) return 'cancelled';
    throw error;
  }
}

/** Example: "04a23f" becomes "04:A2:3F". */
function formatUid(hexDigits: string | undefined): string | null {
  return hexDigits?.toUpperCase().match(/../g)?.join(':') ?? null;
}
