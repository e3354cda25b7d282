import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { type AppDependencies, DependenciesContext } from '@/lib/dependencies';

const routeContext = require.context('./app');

function App({ dependencies }: { dependencies: AppDependencies }): ReactNode {
  return (
    <DependenciesContext value={dependencies}>
      <ExpoRoot context={routeContext} />
    </DependenciesContext>
  );
}

/** Each entry point calls this once, with its own dependencies. */
export function registerApp(dependencies: AppDependencies): void {
  // The splash screen stays until the stored state has loaded.
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(() => <App dependencies={dependencies} />);
}
