// Installs the loader that the dynamic imports below need.
import 'expo';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';

/** The app's modules use Skia when they load, so they are imported after it. */
async function startApp(): Promise<void> {
  await LoadSkiaWeb({ locateFile: () => canvasKitUrl });
  const { registerFakeApp } = await import('./registerFakeApp');
  registerFakeApp();
}

void startApp();
