import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { NetworkService } from './types';

export function createDeviceNetworkService(): NetworkService {
  // NetInfo's reachability test polls a third-party URL, and the app must send nothing.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    isOnline: async () => isConnected(await NetInfo.fetch()),
    addChangeListener: (listener) =>
      NetInfo.addEventListener((state) => listener(isConnected(state))),
  };
}

/** An unknown state counts as connected, so that it never blocks a purchase. */
function isConnected(state: NetInfoState): boolean {
  return state.isConnected !== false;
}
