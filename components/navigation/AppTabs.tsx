import { usePathname } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { NativeTabs } from 'expo-router/native-tabs';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Toast } from '@/components/Toast';
import { Icon } from '@/components/ui/Icon';
import { colors, spacing } from '@/constants/theme';
import { useDependencies } from '@/lib/dependencies';

/** Clears the tab bar on both platforms. */
const TOAST_OFFSET = 64;

const TABS = [
  { name: '(ar)', title: 'AR View', sfSymbol: 'viewfinder', ionicon: 'scan' },
  { name: '(map)', title: 'Map', sfSymbol: 'map.fill', ionicon: 'map' },
  { name: '(settings)', title: 'Settings', sfSymbol: 'gearshape.fill', ionicon: 'settings' },
] as const;

function IosTabs(): ReactNode {
  return (
    <NativeTabs backgroundColor={colors.background} tintColor={colors.accent} disableTransparentOnScrollEdge>
      {TABS.map(({ name, title, sfSymbol }) => (
        <NativeTabs.Trigger key={name} name={name}>
          <NativeTabs.Trigger.Icon sf={sfSymbol} />
          <NativeTabs.Trigger.Label>{title}</NativeTabs.Trigger.Label>
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  );
}

function AndroidTabs(): ReactNode {
  return (
    <Tabs screenOptions={{ headerShown: false, tabBarInactiveTintColor: colors.muted }}>
      {TABS.map(({ name, title, ionicon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ focused, size }) => (
              <Icon name={ionicon} color={focused ? 'accent' : 'muted'} size={size} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}

export function AppTabs(): ReactNode {
  const insets = useSafeAreaInsets();
  const { map } = useDependencies();
  const isMapOpen = usePathname() === '/map' && map !== null;
  return (
    <>
      {Platform.OS === 'ios' ? <IosTabs /> : <AndroidTabs />}
      {/* The map lays out its own toast among its controls. */}
      {!isMapOpen && <Toast style={[styles.toast, { bottom: insets.bottom + TOAST_OFFSET }]} />}
    </>
  );
}

const styles = StyleSheet.create({
  toast: { position: 'absolute', left: spacing.md, right: spacing.md },
});
