import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { MeasurementRecord } from './record.types';
import type { Target } from './target.types';

export interface CaptureOptions {
  format: 'png' | 'jpg';
  widthPx: number;
  heightPx: number;
}

export interface ViewCapturer {
  captureView: (viewRef: RefObject<View | null>, options: CaptureOptions) => Promise<Uint8Array>;
}

export interface RecordImageRequest {
  /** Without hidden coordinates. */
  record: MeasurementRecord;
  target: Target | undefined;
  /** 'full' is the shared PNG. 'thumbnail' is a small JPEG of the reading alone, for the PDF. */
  variant: 'full' | 'thumbnail';
}

export interface RecordImageRenderer {
  renderImage: (request: RecordImageRequest) => Promise<Uint8Array>;
}
