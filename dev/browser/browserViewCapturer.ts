import type { ViewCapturer } from '@/types/image.types';
import { toByteArray } from 'base64-js';
import { invariant } from 'es-toolkit';
import { toCanvas } from 'html-to-image';

/** Copying all of each node's computed properties is most of the time of a capture. */
const COPIED_STYLE_PATTERN =
  /^(align|background-color|border|bottom|box-sizing|color$|column-gap|display|flex|font|height|justify|left|letter-spacing|line-height|margin|opacity|overflow|padding|position$|right|row-gap|text-align|text-wrap|top|white-space|width)/;

export function createBrowserViewCapturer(fontRules: string): ViewCapturer {
  const includeStyleProperties = [...getComputedStyle(document.body)].filter((name) =>
    COPIED_STYLE_PATTERN.test(name),
  );
  return {
    async captureView({ current: view }, { format, widthPx }) {
      invariant(view instanceof HTMLElement, 'view is not a DOM element');

      const canvas = await toCanvas(view, {
        pixelRatio: widthPx / view.offsetWidth,
        backgroundColor: '#ffffff',
        fontEmbedCSS: fontRules,
        includeStyleProperties,
      });
      const dataUri = canvas.toDataURL(format === 'png' ? 'image/png' : 'image/jpeg', 0.8);
      return toByteArray(dataUri.slice(dataUri.indexOf(',') + 1));
    },
  };
}
