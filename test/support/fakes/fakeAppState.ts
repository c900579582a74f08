import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** Gives React Native's inert `AppState` mock real listeners. Call it before rendering. */
export function installFakeAppState() {
  const listeners = new Set<(status: AppStateStatus) => void>();
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  });

  return {
    getListenerCount: () => listeners.size,
    async setStatus(status: AppStateStatus) {
      AppState.currentState = status;
      await act(async () => [...listeners].forEach((listener) => listener(status)));
    },
  };
}
