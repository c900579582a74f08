import { Platform } from 'react-native';
import { AudioManager } from 'react-native-audio-api';

import type { DriverListener } from './types';

export interface Subscription {
  remove(): void;
}

/** The other reasons include the app's own category change. */
const DEVICE_CHANGE_REASONS = ['NewDeviceAvailable', 'OldDeviceUnavailable'];

/** Short enough to stop Practice before a note that follows the change gets its verdict. */
const DEVICE_POLL_INTERVAL_MS = 250;

/** Reports interruptions, and headphones or microphones that are connected or removed. */
export function subscribeToSystemEvents({ onFailure }: DriverListener): Subscription[] {
  const subscribeToDeviceChanges = Platform.OS === 'android' ? pollDevices : listenForRouteChanges;
  return [
    AudioManager.addSystemEventListener('interruption', ({ type }) => {
      if (type === 'began') {
        onFailure('interrupted');
      }
    }),
    subscribeToDeviceChanges(() => onFailure('routeChanged')),
  ];
}

function listenForRouteChanges(onChange: () => void): Subscription {
  return AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
    if (DEVICE_CHANGE_REASONS.includes(reason)) {
      onChange();
    }
  });
}

/**
 * Android sends no route event. It moves the stream to the new device, whose latency differs from
 * the one that the count-in measured, so every later note would seem early or late.
 */
function pollDevices(onChange: () => void): Subscription {
  const initialDeviceIds = readDeviceIds();
  const intervalId = setInterval(async () => {
    if ((await readDeviceIds()) !== (await initialDeviceIds)) {
      onChange();
    }
  }, DEVICE_POLL_INTERVAL_MS);
  return { remove: () => clearInterval(intervalId) };
}

async function readDeviceIds(): Promise<string> {
  const { availableInputs, availableOutputs } = await AudioManager.getDevicesInfo();
  return [...availableInputs, ...availableOutputs]
    .map(({ id }) => id)
    .sort()
    .join();
}
