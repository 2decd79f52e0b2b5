import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import type { PdfPrinter } from '@/types/export.types';
import { deleteIfExists } from './fileStore';

const PRINT_CACHE_DIRECTORY = 'Print';

/** Without it, Android scales the report's text by the system font size. */
const TEXT_ZOOM_PCT = 100;

export function createPdfPrinter(): PdfPrinter {
  return {
    // margins applies on iOS only. Android takes them from the @page rule in html.
    async printHtml(html, { widthPt, heightPt, marginPt }) {
      const margins = { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt };
      const { uri } = await printToFileAsync({
        html,
        width: widthPt,
        height: heightPt,
        margins,
        textZoom: TEXT_ZOOM_PCT,
      });
      const file = new File(uri);
      try {
        return await file.bytes();
      } finally {
        deleteIfExists(file);
      }
    },
    clearCache: () => deleteIfExists(new Directory(Paths.cache, PRINT_CACHE_DIRECTORY)),
  };
}
