import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

import { Button } from '@/components/ui/Button';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { StateMessage } from '@/components/ui/StateMessage';

export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  // An error during launch would otherwise stay behind the splash screen.
  useEffect(() => SplashScreen.hide(), []);

  return (
    <ScrollScreen isStandalone>
      <StateMessage
        icon="alert-circle-outline"
        title="Something went wrong"
        description="Your settings are safe. Try again, or restart Rainward."
      >
        <Button label="Try again" onPress={retry} />
      </StateMessage>
    </ScrollScreen>
  );
}
