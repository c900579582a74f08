import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { registerApp } from '@/registerApp';
import { createDeviceAudioService } from '@/services/audio/deviceAudioService';
import { createDeviceEntitlementService } from '@/services/entitlement/deviceEntitlementService';
import { createDeviceFileService } from '@/services/files/deviceFileService';
import { createDeviceHapticsService } from '@/services/haptics/deviceHapticsService';
import { createDeviceNetworkService } from '@/services/network/deviceNetworkService';

import { requireStoreBilling } from './modules/store-billing';

registerApp({
  audio: createDeviceAudioService(),
  entitlement: createDeviceEntitlementService(requireStoreBilling()),
  files: createDeviceFileService(),
  haptics: createDeviceHapticsService(),
  network: createDeviceNetworkService(),
  storage: AsyncStorage,
  createId: randomUUID,
});
