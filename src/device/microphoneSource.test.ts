import { delay } from 'es-toolkit';
import { createMicrophoneSource } from './microphoneSource';

const streams: MockAudioStream[] = [];

/** As in expo-audio, start() takes time and stop() does nothing until it has completed. */
class MockAudioStream {
  isStreaming = false;
  listener?: (buffer: { data: ArrayBuffer; sampleRate: number }) => void;
  release = jest.fn();

  constructor() {
    streams.push(this);
  }

  addListener(_event: string, listener: MockAudioStream['listener']) {
    this.listener = listener;
    return { remove: () => (this.listener = undefined) };
  }

  async start() {
    await delay(50);
    this.isStreaming = true;
  }

  stop() {
    this.isStreaming = false;
  }
}

jest.mock('expo-audio', () => ({
  get AudioModule() {
    return { AudioStream: MockAudioStream };
  },
}));
jest.useFakeTimers();

const onSample = jest.fn();
let unsubscribe: () => void;

beforeEach(() => {
  streams.length = 0;
  unsubscribe = createMicrophoneSource().subscribe(onSample, jest.fn());
});
afterEach(() => jest.clearAllTimers());

test('passes on each buffer with its own sample rate', () => {
  streams[0]?.listener?.({ data: Float32Array.of(0.5, -0.5).buffer, sampleRate: 44_100 });
  expect(onSample).toHaveBeenCalledWith({ samples: Float32Array.of(0.5, -0.5), sampleRateHz: 44_100 });
});

test('drops a buffer of zeros', () => {
  streams[0]?.listener?.({ data: new Float32Array(4).buffer, sampleRate: 48_000 });
  expect(onSample).not.toHaveBeenCalled();
});

test('closes and releases the microphone after leaving before start has completed', async () => {
  await jest.advanceTimersByTimeAsync(10);
  unsubscribe();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(streams).toMatchObject([{ isStreaming: false }]);
  expect(streams[0]?.release).toHaveBeenCalled();
});

test('replaces a stream that has delivered nothing for 2 s', async () => {
  await jest.advanceTimersByTimeAsync(2100);
  expect(streams).toMatchObject([{ isStreaming: false }, { isStreaming: true }]);
});
