import { DarkTheme, type NativeStackNavigationOptions, type Theme } from 'expo-router';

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

export const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'formSheet',
  sheetAllowedDetents: [0.5, 1],
  sheetGrabberVisible: true,
  contentStyle: { backgroundColor: colors.background },
};
