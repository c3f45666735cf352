const lightColors = {
  background: '#F1F3F5',
  card: '#FFFFFF',
  /** Fill of a control that sits on a card. */
  control: '#F1F3F5',
  controlSelected: '#FFFFFF',
  border: '#E5E7EB',
  borderStrong: '#D1D5DB',
  backdrop: 'rgba(14, 16, 20, 0.5)',
  text: '#1A1A1A',
  textSecondary: '#5F6673',
  primary: '#1344FF',
  primaryFill: '#1344FF',
  primaryPressed: '#0D34CC',
  primaryTint: '#F0F4FF',
  /** A tint that stays visible on `background`. */
  primaryTintStrong: '#E4EAFF',
  onFill: '#FFFFFF',
  success: '#15803D',
  successTint: '#F0FDF4',
  warning: '#B45309',
  warningTint: '#FFFBEB',
  danger: '#B91C1C',
  dangerTint: '#FEF2F2',
  dangerFill: '#DC2626',
  toast: '#1A1D23',
  toastAction: '#B4C5FF',
};

export type ColorName = keyof typeof lightColors;

const darkColors: Record<ColorName, string> = {
  background: '#0E1014',
  card: '#1A1D23',
  control: '#262A32',
  controlSelected: '#363C48',
  border: '#2C313A',
  borderStrong: '#4A515E',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  text: '#F3F4F6',
  textSecondary: '#A3AAB8',
  primary: '#93ABFF',
  primaryFill: '#3560FF',
  primaryPressed: '#2A4FDB',
  primaryTint: '#1B2445',
  primaryTintStrong: '#1B2445',
  onFill: '#FFFFFF',
  success: '#4ADE80',
  successTint: '#12291C',
  warning: '#FBBF24',
  warningTint: '#30260F',
  danger: '#FCA5A5',
  dangerTint: '#381A1C',
  dangerFill: '#DC2626',
  toast: '#363C48',
  toastAction: '#B4C5FF',
};

export const TONES = {
  neutral: { foreground: 'textSecondary', background: 'control' },
  primary: { foreground: 'primary', background: 'primaryTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;

// Defined in core, because the map's sprite is drawn at build time.
export { MODE_COLORS } from '@taktline/core';

const sharedTokens = {
  spacing: { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 },
  radius: { badge: 6, control: 12, card: 16, sheet: 24, pill: 999 },
  sizes: { touchTarget: 44, primaryButton: 54 },
  fonts: {
    regular: 'Pretendard-Regular',
    medium: 'Pretendard-Medium',
    semibold: 'Pretendard-SemiBold',
    bold: 'Pretendard-Bold',
  },
  typography: {
    caption: { fontSize: 12, lineHeight: 16 },
    label: { fontSize: 14, lineHeight: 20 },
    body: { fontSize: 16, lineHeight: 22 },
    headline: { fontSize: 18, lineHeight: 24 },
    title: { fontSize: 20, lineHeight: 26 },
    largeTitle: { fontSize: 24, lineHeight: 30 },
  },
  iconStroke: { regular: 1.8, active: 2.3 },
  /** A `boxShadow` value for sheets, toasts and map buttons. */
  floatingShadow: '0 4px 16px rgba(14, 16, 20, 0.16)',
  transitionMs: 250,
};

export type ThemeName = 'light' | 'dark';

export type Theme = typeof sharedTokens & {
  name: ThemeName;
  colors: Record<ColorName, string>;
};

export const THEMES: Record<ThemeName, Theme> = {
  light: { ...sharedTokens, name: 'light', colors: lightColors },
  dark: { ...sharedTokens, name: 'dark', colors: darkColors },
};
