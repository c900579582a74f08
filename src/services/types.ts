import type { AudioService } from './audio/types';
import type { EntitlementService } from './entitlement/types';
import type { FileService } from './files/types';
import type { HapticsService } from './haptics/types';
import type { NetworkService } from './network/types';
import type { KeyValueStore } from './storage/keyValueStore';

/** Everything that touches the device. Each entry point supplies its own set. */
export interface Services {
  audio: AudioService;
  entitlement: EntitlementService;
  files: FileService;
  haptics: HapticsService;
  network: NetworkService;
  storage: KeyValueStore;
  createId(): string;
}
