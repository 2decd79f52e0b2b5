import { throttle } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type { Meter, SensorSource, Unsubscribe } from '@/types/source.types';

/** 8 updates per second, which keeps a live tool below 10 React commits per second. */
const PUBLISH_INTERVAL_MS = 125;

const SAMPLE_TIMEOUT_MS = 6000;

export type SensorState<Value> =
  { status: 'waiting' | 'failed'; value: null } | { status: 'live'; value: Value };

/** Feeds meter at the source's full rate and publishes its value at a limited rate. */
export function createSensorSession<Sample, Value>(
  source: SensorSource<Sample>,
  meter: Meter<Sample, Value>,
) {
  const store = createStore<SensorState<Value>>(() => ({ status: 'waiting', value: null }));
  const schedulePublish = throttle(publishValue, PUBLISH_INTERVAL_MS);
  let unsubscribe: Unsubscribe | undefined;
  let sampleTimeout: ReturnType<typeof setTimeout> | undefined;

  function handleSample(sample: Sample) {
    meter.addSample(sample, Date.now());
    schedulePublish();
  }

  function publishValue() {
    const value = meter.getValue();
    if (value === null) return;

    clearTimeout(sampleTimeout);
    if (!source.emitsOnlyOnChange) sampleTimeout = setTimeout(handleFailure, SAMPLE_TIMEOUT_MS);
    store.setState({ status: 'live', value });
  }

  function handleFailure() {
    clearValue('failed');
  }

  /** The last value is dropped, so that it is never shown as if it were live. */
  function clearValue(status: 'waiting' | 'failed') {
    clearTimeout(sampleTimeout);
    schedulePublish.cancel();
    store.setState({ status, value: null });
  }

  function startSampling() {
    sampleTimeout = setTimeout(handleFailure, SAMPLE_TIMEOUT_MS);
    unsubscribe = source.subscribe(handleSample, handleFailure);
  }

  function stopSampling() {
    unsubscribe?.();
    unsubscribe = undefined;
    clearValue('waiting');
  }

  function restartSampling() {
    stopSampling();
    startSampling();
  }

  return { store, startSampling, stopSampling, restartSampling };
}
