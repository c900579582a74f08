import '@expo/metro-runtime';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { registerApp } from '@/registerApp';
import { createDeviceFileService } from '@/services/files/deviceFileService';
import { createDeviceHapticsService } from '@/services/haptics/deviceHapticsService';
import { createDeviceNetworkService } from '@/services/network/deviceNetworkService';
import { createRepositories } from '@/services/storage/repositories';
import type { Services } from '@/services/types';

import { createDevAudioService } from './audio/devAudioService';
import { createBrowserFileService } from './browserFileService';
import {
  createFakeEntitlement,
  PURCHASE_OUTCOMES,
  STORE_STATES,
  SUBSCRIPTION_STATES,
} from './fakeEntitlement';
import { saveSampleHistory } from './history/sampleHistory';
import { registerDevMenu } from './registerDevMenu';

const isBrowser = Platform.OS === 'web';
const parameters = new URLSearchParams(isBrowser ? window.location.search : '');

/** Returns the URL parameter `name` if it is one of `choices`, otherwise the first choice. */
function getChoice<Choice extends string>(name: string, choices: readonly Choice[]): Choice {
  return choices.find((choice) => choice === parameters.get(name)) ?? choices[0];
}

const entitlement = createFakeEntitlement({
  subscription: getChoice('subscription', SUBSCRIPTION_STATES),
  store: getChoice('store', STORE_STATES),
  purchase: getChoice('purchase', PURCHASE_OUTCOMES),
});

if (!isBrowser) {
  void registerDevMenu(entitlement);
}

const services: Services = {
  audio: createDevAudioService(parameters),
  entitlement,
  files: isBrowser ? createBrowserFileService() : createDeviceFileService(),
  haptics: createDeviceHapticsService(),
  network: createDeviceNetworkService(),
  storage: AsyncStorage,
  createId: randomUUID,
};

if (parameters.get('history') === 'sample') {
  void saveSampleHistory(createRepositories(services.storage)).then(() => registerApp(services));
} else {
  registerApp(services);
}
