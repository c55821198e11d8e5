import type { TextStyle } from 'react-native';

export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  page: '#f8fafc',
  surface: '#ffffff',
  border: '#e2e8f0',
  track: '#f1f5f9',
  /** Handles, unselected controls and removed route parts. Not for text. */
  muted: '#cbd5e1',
  scrim: '#00000066',
  text: '#0f172a',
  body: '#475569',
  secondary: '#64748b',
  primary: '#2563eb',
  onPrimary: '#ffffff',
  primaryTint: '#eff6ff',
  /** Lighter than `primaryTint`, so that secondary text keeps its contrast. */
  selectedRow: '#f5f9ff',
  /** The track of a segmented control, and its selected segment. */
  sunken: '#e2e8f0',
  raised: '#ffffff',
  onRaised: '#2563eb',
  /** The primary color as text or an icon. */
  accent: '#2563eb',
  error: '#dc2626',
  errorFill: '#fef2f2',
  errorBorder: '#fecaca',
  errorText: '#b91c1c',
  success: '#15803d',
  successFill: '#dcfce7',
  noticeFill: '#fffbeb',
  noticeBorder: '#fde68a',
  noticeText: '#92400e',
  /** Days without workouts: behind the numerals of a calendar, and as a mark of its own. */
  gapFill: '#fef3c7',
  gapMark: '#fbbf24',
  distance: '#2563eb',
  pace: '#0f766e',
  elevation: '#15803d',
  heartRate: '#dc2626',
  energy: '#be185d',
  time: '#b45309',
  cadence: '#c2410c',
  power: '#7e22ce',
  snow: '#075985',
  /** Brighter than `cadence` and `pace`, for bars, which carry no text. */
  wheelsFill: '#ea580c',
  waterFill: '#0d9488',
  mapGround: '#eaf0f8',
  mapGrid: '#dde6f2',
  mapStreet: '#ffffff',
  mapPark: '#d3eedb',
  mapWater: '#b9dcfb',
  routeStart: '#15803d',
  routeEnd: '#dc2626',
  routeEdit: '#ea580c',
  paceSlow: '#14c4e4',
  paceMiddle: '#0b7fe6',
  paceFast: '#4338ca',
};

export type ColorToken = keyof typeof LIGHT_COLORS;

export type ThemeColors = Record<ColorToken, string>;

const DARK_COLORS: ThemeColors = {
  ...LIGHT_COLORS,
  page: '#020617',
  surface: '#0f172a',
  border: '#1e293b',
  track: '#1e293b',
  muted: '#475569',
  scrim: '#00000099',
  text: '#f8fafc',
  body: '#cbd5e1',
  secondary: '#94a3b8',
  primaryTint: '#172554',
  selectedRow: '#172554',
  sunken: '#131c31',
  raised: '#334155',
  onRaised: '#f8fafc',
  accent: '#60a5fa',
  error: '#f87171',
  errorFill: '#2a0d12',
  errorBorder: '#5c1a1f',
  errorText: '#fca5a5',
  success: '#4ade80',
  successFill: '#0b2e1a',
  noticeFill: '#271a06',
  noticeBorder: '#533608',
  noticeText: '#fcd34d',
  gapFill: '#3a2708',
  gapMark: '#fcd34d',
  distance: '#60a5fa',
  pace: '#2dd4bf',
  elevation: '#4ade80',
  heartRate: '#f87171',
  energy: '#f472b6',
  time: '#fbbf24',
  cadence: '#fb923c',
  power: '#c084fc',
  snow: '#bae6fd',
  wheelsFill: '#fb923c',
  waterFill: '#2dd4bf',
  mapGround: '#131e34',
  mapGrid: '#1b2944',
  mapStreet: '#22314f',
  mapPark: '#12322f',
  mapWater: '#173a6b',
  routeEdit: '#fb923c',
  paceSlow: '#67e8f9',
  paceMiddle: '#38a3f8',
  paceFast: '#6d6af5',
};

export const THEME_COLORS: Record<ColorScheme, ThemeColors> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};

export const SPACE_SCALE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const CORNER_RADII = { input: 8, card: 12, sheet: 20, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const DOUBLE_TAP_INTERVAL_MS = 500;

export const TEXT_VARIANTS = {
  hero: { fontSize: 48, fontWeight: '700', letterSpacing: -1.5 },
  title: { fontSize: 30, fontWeight: '800', letterSpacing: -0.8, lineHeight: 36 },
  total: { fontSize: 28, fontWeight: '700', letterSpacing: -0.8 },
  value: { fontSize: 22, fontWeight: '700', letterSpacing: -0.4 },
  rowValue: { fontSize: 18, fontWeight: '700', letterSpacing: -0.2 },
  section: { fontSize: 17, fontWeight: '700' },
  rowTitle: { fontSize: 16, fontWeight: '700' },
  label: { fontSize: 15, fontWeight: '500' },
  paragraph: { fontSize: 15, lineHeight: 22 },
  secondary: { fontSize: 14, lineHeight: 19 },
  action: { fontSize: 14, fontWeight: '600' },
  small: { fontSize: 13, lineHeight: 17 },
  axis: { fontSize: 12 },
  badge: { fontSize: 12, fontWeight: '600' },
  caption: { fontSize: 12, fontWeight: '600', letterSpacing: 0.5, textTransform: 'uppercase' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
