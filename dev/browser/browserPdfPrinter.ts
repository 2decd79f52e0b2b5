import type { PdfPrinter } from '@/types/export.types';
import { invariant, noop, range } from 'es-toolkit';
import { jsPDF } from 'jspdf';

const CSS_PIXELS_PER_POINT = 96 / 72;
const RASTER_SCALE = 1.5;

/**
 * A page cannot print to a file, so this lays the report out in page-sized CSS columns and puts a picture of
 * each column into a PDF. It dispatches a "print-html" event with the source, for printing with a real engine.
 */
export function createBrowserPdfPrinter(): PdfPrinter {
  return {
    clearCache: noop,
    async printHtml(html, { widthPt, heightPt, marginPt }) {
      window.dispatchEvent(new CustomEvent('print-html', { detail: html }));
      const contentPt = { width: widthPt - 2 * marginPt, height: heightPt - 2 * marginPt };
      const pageWidth = Math.round(contentPt.width * CSS_PIXELS_PER_POINT);
      const pageHeight = Math.round(contentPt.height * CSS_PIXELS_PER_POINT);
      const columns = await renderColumns(html, pageWidth, pageHeight);

      const pdf = new jsPDF({ unit: 'pt', format: [widthPt, heightPt] });
      const canvas = Object.assign(document.createElement('canvas'), {
        width: pageWidth * RASTER_SCALE,
        height: pageHeight * RASTER_SCALE,
      });
      for (const pageIndex of range(Math.round(columns.width / pageWidth))) {
        canvas
          .getContext('2d')
          ?.drawImage(
            columns,
            pageIndex * pageWidth,
            0,
            pageWidth,
            pageHeight,
            0,
            0,
            canvas.width,
            canvas.height,
          );
        if (pageIndex > 0) pdf.addPage();
        pdf.addImage(
          canvas.toDataURL('image/jpeg'),
          'JPEG',
          marginPt,
          marginPt,
          contentPt.width,
          contentPt.height,
        );
      }
      return new Uint8Array(pdf.output('arraybuffer'));
    },
  };
}

async function renderColumns(html: string, pageWidth: number, pageHeight: number): Promise<HTMLImageElement> {
  const columnStyle = `<style>body { width: ${pageWidth}px; height: ${pageHeight}px; columns: ${pageWidth}px; column-gap: 0; column-fill: auto } .page { break-before: column }</style>`;
  const frame = Object.assign(document.createElement('iframe'), {
    srcdoc: html.replace('</head>', `${columnStyle}</head>`),
  });
  frame.style.cssText = 'position: fixed; visibility: hidden';
  await new Promise((resolve) => document.body.appendChild(frame).addEventListener('load', resolve));
  const frameDocument = frame.contentDocument;
  invariant(frameDocument, 'The print frame has no document');
  const width = frameDocument.body.scrollWidth;
  const markup = new XMLSerializer().serializeToString(frameDocument.documentElement);
  frame.remove();

  const content = `<rect width="100%" height="100%" fill="white"/><foreignObject width="100%" height="100%">${markup}</foreignObject>`;
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${pageHeight}">${content}</svg>`)}`;
  await image.decode();
  return image;
}
