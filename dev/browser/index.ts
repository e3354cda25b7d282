// Installs the loader that the dynamic imports below need.
import 'expo';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';

/** The app's modules use Skia when they load, so they are imported after it. */
async function startApp(): Promise<void> {
  await LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` });
  const { registerApp } = await import('@/App');
  const { createFakeDependencies } = await import('../fakes/createFakeDependencies');
  registerApp(createFakeDependencies(JSON.parse(localStorage.getItem('fakeOptions') ?? '{}')));
}

void startApp();
