import { useEffect, useRef, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { ScopedTheme } from 'uniwind';
import { useStore } from 'zustand';
import { CaptureContext } from '@/components/ui/CaptureContext';
import { useDevice } from '@/contexts/useDevice';
import type { CaptureJob, CaptureQueue } from '@/services/captureQueue';
import { RecordCapture } from './RecordCapture';

const LAYOUT_WIDTH = 360;

const OUTPUT_OPTIONS = {
  full: { format: 'png', widthPx: 1080 },
  thumbnail: { format: 'jpg', widthPx: 480 },
} as const;

/** Renders the first job of queue off screen and captures it. */
export function RecordCaptureHost({ queue }: { queue: CaptureQueue }) {
  const job = useStore(queue.store, (jobs) => jobs[0]);
  if (!job) return null;

  return (
    <View aria-hidden className="absolute top-0" style={{ left: -2 * LAYOUT_WIDTH, width: LAYOUT_WIDTH }}>
      <ErrorBoundary key={job.id} fallback={null} onError={job.reject}>
        <ScopedTheme theme="light">
          <CaptureContext value={true}>
            <CaptureView job={job} />
          </CaptureContext>
        </ScopedTheme>
      </ErrorBoundary>
    </View>
  );
}

function CaptureView({ job }: { job: CaptureJob }) {
  const { viewCapturer } = useDevice();
  const viewRef = useRef<View>(null);
  const [layoutHeight, setLayoutHeight] = useState(0);

  useEffect(() => {
    if (layoutHeight === 0) return;

    const { format, widthPx } = OUTPUT_OPTIONS[job.request.variant];
    const heightPx = Math.round((layoutHeight * widthPx) / LAYOUT_WIDTH);
    // onLayout can fire before the native views are mounted, which has happened by the next frame.
    const frameId = requestAnimationFrame(() => {
      viewCapturer.captureView(viewRef, { format, widthPx, heightPx }).then(job.resolve, job.reject);
    });
    return () => cancelAnimationFrame(frameId);
  }, [job, layoutHeight, viewCapturer]);

  return (
    <View
      ref={viewRef}
      testID="record-capture"
      collapsable={false}
      className="bg-surface"
      onLayout={(event) => setLayoutHeight(event.nativeEvent.layout.height)}
    >
      <RecordCapture {...job.request} />
    </View>
  );
}
