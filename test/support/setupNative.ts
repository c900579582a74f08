import 'react-native-unistyles/mocks';
import '@/components/ui/theme';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// expo-router's testing library installs Reanimated's mock, which lacks this hook.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
// Node's Buffer makes this package take Expo's UTF-8-only TextDecoder for a complete one. Hermes
// has no Buffer, so it is hidden during the load, and tests run the decoders that a phone runs.
jest.mock('@exodus/bytes/encoding-lite.js', () => {
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  try {
    return jest.requireActual('@exodus/bytes/encoding-lite.js');
  } finally {
    globalThis.Buffer = Buffer;
  }
});
