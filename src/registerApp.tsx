import './components/ui/theme';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { ServicesProvider } from './context/ServicesProvider';
import type { Services } from './services/types';

/** The composition root: both entry points call it with their own services. */
export function registerApp(services: Services): void {
  function App(): ReactElement {
    return (
      <ServicesProvider services={services}>
        <ExpoRoot context={require.context('./app', true, /\.tsx$/)} />
      </ServicesProvider>
    );
  }

  void preventAutoHideAsync();
  registerRootComponent(App);
}
