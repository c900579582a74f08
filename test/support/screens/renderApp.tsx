import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { ServicesProvider } from '@/context/ServicesProvider';
import { createRepositories, type Repositories } from '@/services/storage/repositories';
import { DEFAULT_PREFS, type UserPrefs } from '@/utils/prefs/userPrefs';

import { createFakeServices, type FakeServices } from '../fakes/fakeServices';

interface RenderAppOptions {
  services?: Partial<FakeServices>;
  /** Changes to the prefs of a player who has finished Onboarding. Null stores no prefs. */
  prefs?: Partial<UserPrefs> | null;
  /** Subscribes in the fake store and caches that entitlement. */
  isPro?: boolean;
  /** Writes records before the app starts. */
  seedStorage?: (repositories: Repositories) => Promise<unknown>;
}

/** Launches the real routes at `url`, with fake services and Jest's fake timers. */
export async function renderApp(url = '/', options: RenderAppOptions = {}) {
  const services = { ...createFakeServices(), ...options.services };
  const repositories = createRepositories(services.storage);

  if (options.prefs !== null) {
    await repositories.prefs.save({ ...DEFAULT_PREFS, onboardingDone: true, ...options.prefs });
  }
  if (options.isPro) {
    services.entitlement.configure({ subscription: 'pro' });
    await repositories.entitlement.save(await services.entitlement.getEntitlement());
  }
  await options.seedStorage?.(repositories);

  const { getPathname, getSearchParams } = await launchApp(url, services);
  return {
    ...services,
    repositories,
    getPathname,
    getSearchParams,
    /** Quits and starts again with the same storage and services. */
    async relaunch(nextUrl = '/') {
      screen.unmount();
      await launchApp(nextUrl, services);
    },
  };
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Presses the control with this accessible name and lets the resulting promises resolve. */
export async function pressButton(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

async function launchApp(initialUrl: string, services: FakeServices) {
  const result = renderRouter('src/app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesProvider services={services}>{children}</ServicesProvider>,
  });
  await advanceTime(0);
  return result;
}
