import type { Host } from '../host.types';
import { applyBrowserShims } from './applyBrowserShims';
import { BrowserDatePicker } from './BrowserDatePicker';
import { createBrowserFilePicker, createBrowserShareSheet } from './browserFiles';
import { createBrowserPdfPrinter } from './browserPdfPrinter';
import { createBrowserViewCapturer } from './browserViewCapturer';
import { emulateFontScale } from './emulateFontScale';
import { loadFonts } from './loadFonts';

export async function createBrowserHost(): Promise<Host> {
  const parameters = new URLSearchParams(location.search);
  const fontRules = await loadFonts();
  if (parameters.has('fontScale')) emulateFontScale(Number(parameters.get('fontScale')));
  applyBrowserShims();

  return {
    initialScenarioName: parameters.get('scenario') ?? 'default',
    hasSimulatorPanel: parameters.get('panel') !== 'off',
    rememberScenario(name) {
      parameters.set('scenario', name);
      history.replaceState(null, '', `?${parameters.toString()}`);
    },
    createAdapters: ({ fileStore, phoneInfo }) => ({
      viewCapturer: createBrowserViewCapturer(fontRules),
      pdfPrinter: createBrowserPdfPrinter(),
      shareSheet: createBrowserShareSheet(fileStore),
      filePicker: createBrowserFilePicker(),
      phoneInfo: {
        ...phoneInfo,
        getLanguageTags: () => [...navigator.languages],
        getRegionCode: () => navigator.language.split('-')[1] ?? null,
      },
      DatePicker: BrowserDatePicker,
    }),
  };
}
