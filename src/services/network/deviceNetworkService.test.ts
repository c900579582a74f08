import { configure } from '@react-native-community/netinfo';

import { createDeviceNetworkService } from './deviceNetworkService';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

test('the reachability request is turned off', () => {
  createDeviceNetworkService();

  const [{ reachabilityShouldRun }] = jest.mocked(configure).mock.calls[0];
  expect(reachabilityShouldRun?.()).toBe(false);
});
