import { AppState } from 'react-native';

import { createStreamProcessor } from './streamProcessor';
import type {
  AudioDriver,
  AudioService,
  CloseStream,
  MicrophonePermission,
  StreamOptions,
  StreamStopReason,
} from './types';

/** Adds to `driver` what every platform needs: permission, call order and one stream at a time. */
export function createAudioService(driver: AudioDriver): AudioService {
  let pendingPermission: Promise<MicrophonePermission> | null = null;
  /** Settles when the last stream has released the driver. */
  let driverRelease: Promise<void> = Promise.resolve();
  let stopLastStream: ((reason: StreamStopReason) => void) | null = null;

  /** Shares one request, because Android answers only the last of several concurrent ones. */
  function requestPermission(): Promise<MicrophonePermission> {
    pendingPermission ??= driver.requestPermission().finally(() => {
      pendingPermission = null;
    });
    return pendingPermission;
  }

  function openStream(options: StreamOptions): CloseStream {
    const controller = new AbortController();
    const { signal } = controller;

    function stopStream(reason: StreamStopReason): void {
      if (!signal.aborted) {
        controller.abort();
        options.onStop(reason);
      }
    }

    async function startStream(): Promise<void> {
      if (options.mode !== 'playback' && (await requestPermission()) === 'denied') {
        stopStream('denied');
        return;
      }
      driverRelease = driverRelease
        .then(() => runStream(driver, { ...options, onStop: stopStream }, signal))
        .catch(() => stopStream('busy'));
    }

    stopLastStream?.('replaced');
    stopLastStream = stopStream;
    startStream().catch(() => stopStream('busy'));
    return () => controller.abort();
  }

  return { hasPermission: () => driver.hasPermission(), requestPermission, openStream };
}

/** Holds the driver until `signal` aborts, which `options.onStop` also causes. */
async function runStream(
  driver: AudioDriver,
  options: StreamOptions,
  signal: AbortSignal,
): Promise<void> {
  if (AppState.currentState === 'background') {
    options.onStop('backgrounded');
  }
  if (signal.aborted) {
    return;
  }
  const abortEvent = new Promise((resolve) => signal.addEventListener('abort', resolve));
  const processor = createStreamProcessor(driver, options, signal);
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'background') {
      options.onStop('backgrounded');
    }
  });

  try {
    await driver.startStream(options.mode, {
      onBuffer: processor.pushBuffer,
      onFailure: options.onStop,
    });
    processor.startProcessing();
    await abortEvent;
  } finally {
    appStateSubscription.remove();
    await driver.stopStream();
  }
}
