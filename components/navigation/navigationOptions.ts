import { DarkTheme, type NativeStackNavigationOptions, type Theme } from 'expo-router';
import { Platform } from 'react-native';

import { colors } from '@/constants/theme';

export const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.background,
    card: colors.background,
    text: colors.text,
    border: colors.separator,
  },
};

export const HEADERLESS_OPTIONS: NativeStackNavigationOptions = { headerShown: false };

export const HEADER_OPTIONS: NativeStackNavigationOptions = {
  headerShadowVisible: false,
  headerBackButtonDisplayMode: 'minimal',
  headerTintColor: colors.accent,
  headerTitleStyle: { color: colors.text },
};

/**
 * Android lays a sheet out for its largest detent, and a list that fits that height takes the drag that would
 * expand it. So a sheet there has one detent, `androidHeightFraction` of the window, and its content scrolls.
 */
export function getSheetOptions(androidHeightFraction: number): NativeStackNavigationOptions {
  return {
    presentation: 'formSheet',
    sheetAllowedDetents: Platform.OS === 'android' ? [Math.min(androidHeightFraction, 1)] : [0.5, 1],
    sheetGrabberVisible: true,
    contentStyle: { backgroundColor: colors.background },
  };
}
