import { isEqual } from 'es-toolkit';
import { File } from 'expo-file-system';
import { PixelRatio, Platform } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import type { CaptureOptions, ViewCapturer } from '@/types/image.types';

const JPEG_QUALITY = 0.8;

/** Above this height the default iOS strategy can return a blank image. The other strategy does not scale. */
const MAX_HIERARCHY_DRAW_HEIGHT_PX = 8000;

/** The PNG IEND chunk type with its CRC, and the JPEG end-of-image marker. */
const FILE_TRAILERS: Record<CaptureOptions['format'], number[]> = {
  png: [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82],
  jpg: [0xff, 0xd9],
};

export function createViewCapturer(): ViewCapturer {
  return {
    async captureView(viewRef, { format, widthPx, heightPx }) {
      // iOS takes the size in points and returns a bare path; Android takes pixels and returns a URI.
      const isIos = Platform.OS === 'ios';
      const pixelsPerUnit = isIos ? PixelRatio.get() : 1;
      const sizeOptions =
        isIos && heightPx > MAX_HIERARCHY_DRAW_HEIGHT_PX
          ? { useRenderInContext: true }
          : { width: widthPx / pixelsPerUnit, height: heightPx / pixelsPerUnit };
      const capturePath = await captureRef(viewRef, {
        ...sizeOptions,
        format,
        quality: JPEG_QUALITY,
        result: 'tmpfile',
      });

      try {
        const bytes = await new File(isIos ? `file://${capturePath}` : capturePath).bytes();
        assertCompleteImage(bytes, format);
        return bytes;
      } finally {
        releaseCapture(capturePath);
      }
    },
  };
}

/** Android ignores the encoder's result, so a full disk gives a truncated file and no error. */
function assertCompleteImage(bytes: Uint8Array, format: CaptureOptions['format']) {
  const trailer = FILE_TRAILERS[format];
  if (!isEqual(Array.from(bytes.subarray(-trailer.length)), trailer)) {
    throw new Error(`Captured ${format} of ${bytes.length} bytes has no trailer`);
  }
}
