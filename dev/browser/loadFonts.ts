import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import latin400 from '@fontsource/inter/files/inter-latin-400-normal.woff2';
import latin500 from '@fontsource/inter/files/inter-latin-500-normal.woff2';
import latin600 from '@fontsource/inter/files/inter-latin-600-normal.woff2';
import latin700 from '@fontsource/inter/files/inter-latin-700-normal.woff2';
import { fromByteArray } from 'base64-js';
import { Asset } from 'expo-asset';

/** Each image capture embeds its fonts, so it gets the Latin subset, which is a fourteenth of the size. */
const FONTS = [
  { weight: '400', fullAsset: Inter_400Regular, subsetAsset: latin400 },
  { weight: '500', fullAsset: Inter_500Medium, subsetAsset: latin500 },
  { weight: '600', fullAsset: Inter_600SemiBold, subsetAsset: latin600 },
  { weight: '700', fullAsset: Inter_700Bold, subsetAsset: latin700 },
];

/** Adds Inter, which a phone build embeds, to the page. Returns self-contained @font-face rules for captures. */
export async function loadFonts(): Promise<string> {
  const rules = await Promise.all(
    FONTS.map(async ({ weight, fullAsset, subsetAsset }) => {
      document.fonts.add(await new FontFace('Inter', await fetchAsset(fullAsset), { weight }).load());
      const subset = fromByteArray(new Uint8Array(await fetchAsset(subsetAsset)));
      return `@font-face { font-family: Inter; font-weight: ${weight}; src: url(data:font/woff2;base64,${subset}); }`;
    }),
  );
  return rules.join('\n');
}

async function fetchAsset(assetId: number): Promise<ArrayBuffer> {
  return (await fetch(Asset.fromModule(assetId).uri)).arrayBuffer();
}
