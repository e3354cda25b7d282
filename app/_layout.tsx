import { QueryClientProvider } from '@tanstack/react-query';
import { ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { NAVIGATION_THEME } from '@/components/navigation/navigationOptions';
import { RootStack } from '@/components/navigation/RootStack';
import { useAppQueryClient } from '@/lib/hooks/app/useAppQueryClient';
import { useIsHydrated } from '@/lib/hooks/app/useIsHydrated';

export { ErrorScreen as ErrorBoundary } from '@/components/navigation/ErrorScreen';

export default function RootLayout(): ReactNode {
  const queryClient = useAppQueryClient();
  const isHydrated = useIsHydrated();
  if (!isHydrated) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider value={NAVIGATION_THEME}>
            <StatusBar style="light" />
            <RootStack />
          </ThemeProvider>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
