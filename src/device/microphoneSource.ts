import { AudioModule, getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Platform } from 'react-native';
import type { MicrophoneSource, PcmBuffer } from '@/types/sound.types';
import { mapPermissionResponse } from './permissionStatus';

/** Assumptions, not measurements: see docs/measurements.md. */
const FULL_SCALE_DB = { android: 112, ios: 120 };

/** After an interruption such as a phone call, a stream delivers nothing and reports no error. */
const STALL_TIMEOUT_MS = 2000;

/** Streams PCM into memory. The recorder API is not used, because it writes audio to disk. */
export function createMicrophoneSource(): MicrophoneSource {
  // Streams open and close strictly in sequence: stop() does nothing until start() has completed.
  let lastOperation: Promise<unknown> = Promise.resolve();

  function openStream(onBuffer: (buffer: PcmBuffer) => void, onError: (error: unknown) => void): () => void {
    const stream = new AudioModule.AudioStream({ sampleRate: 48_000, channels: 1, encoding: 'float32' });
    const subscription = stream.addListener('audioStreamBuffer', ({ data, sampleRate }) => {
      onBuffer({ samples: new Float32Array(data), sampleRateHz: sampleRate });
    });
    lastOperation = lastOperation.then(() => stream.start()).catch(onError);

    return () => {
      subscription.remove();
      lastOperation = lastOperation
        .then(() => {
          stream.stop();
          stream.release();
        })
        .catch(onError);
    };
  }

  return {
    fullScaleDb: Platform.OS === 'ios' ? FULL_SCALE_DB.ios : FULL_SCALE_DB.android,
    isAvailable: () => Promise.resolve(true),
    permission: {
      getStatus: async () => mapPermissionResponse(await getRecordingPermissionsAsync()),
      requestAccess: async () => mapPermissionResponse(await requestRecordingPermissionsAsync()),
    },

    subscribe(onSample, onError) {
      let restartTimeout: ReturnType<typeof setTimeout> | undefined;
      let closeStream = openStream(handleBuffer, onError);
      scheduleRestart();

      // Android delivers zeros while another app holds the microphone. They would lower Leq.
      function handleBuffer(buffer: PcmBuffer) {
        if (buffer.samples.every((sample) => sample === 0)) return;
        scheduleRestart();
        onSample(buffer);
      }

      function scheduleRestart() {
        clearTimeout(restartTimeout);
        restartTimeout = setTimeout(restartStream, STALL_TIMEOUT_MS);
      }

      function restartStream() {
        closeStream();
        closeStream = openStream(handleBuffer, onError);
        scheduleRestart();
      }

      return () => {
        clearTimeout(restartTimeout);
        closeStream();
      };
    },
  };
}
