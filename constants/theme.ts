import type { TextStyle } from 'react-native';

export const colors = {
  background: '#0A1018',
  card: '#131C28',
  raised: '#1D2939',
  /** Opaque enough that muted text keeps a 4.5:1 contrast over a white sky. */
  panel: 'rgba(10, 16, 24, 0.86)',
  /** Behind light text and lines on the sky canvas. */
  scrim: 'rgba(10, 16, 24, 0.62)',
  separator: 'rgba(255, 255, 255, 0.1)',
  track: '#4A5A6E',
  text: '#E8EEF5',
  muted: '#93A3B5',
  accent: '#F2B544',
  onAccent: '#0A1018',
  success: '#3DD68C',
  warning: '#FF9447',
  danger: '#FF7A7A',
  mapBlue: '#4C9AFF',
} as const;

export type ColorName = keyof typeof colors;

/** Zenith to horizon. */
export const SKY_GRADIENT = ['#0B1626', '#1E3450', '#3B5878'] as const;

/** Keeps the light status bar legible over a bright sky. */
export const STATUS_BAR_GRADIENT = [colors.panel, 'rgba(10, 16, 24, 0)'] as const;

export const spacing = { xs: 4, sm: 8, md: 12, row: 14, lg: 16, xl: 24 } as const;

export const radii = { tile: 8, card: 12, pill: 999 } as const;

export const sizes = { touchTarget: 44, maxContentWidth: 600 } as const;

export const typography = {
  display: { fontSize: 30, fontWeight: '700' },
  title: { fontSize: 22, fontWeight: '700' },
  label: { fontSize: 16, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21 },
  smallLabel: { fontSize: 14, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
  section: { fontSize: 12, fontWeight: '600', letterSpacing: 0.6, textTransform: 'uppercase' },
  footnote: { fontSize: 11 },
} as const satisfies Record<string, TextStyle>;

export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.4;
