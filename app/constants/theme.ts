import { DARK_COLORS, LIGHT_COLORS, type ColorTokens } from '@vieira/core';
import type { TextStyle } from 'react-native';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { tile: 12, button: 14, card: 16, cover: 24, round: 999 } as const;
export const MIN_TOUCH_SIZE = 44;
/** Text follows the system size up to this factor. */
export const MAX_FONT_SCALE = 1.4;

export const FONTS = {
  regular: 'Figtree_400Regular',
  semibold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
  extrabold: 'Figtree_800ExtraBold',
} as const;

export const TEXT_VARIANTS = {
  display: { fontFamily: FONTS.extrabold, fontSize: 52, lineHeight: 58, letterSpacing: -2 },
  title: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  heading: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  section: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24 },
  bodyStrong: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19 },
  smallStrong: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16 },
  small: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof TEXT_VARIANTS;

export const SHADOWS = {
  card: '0 2px 8px rgba(23, 20, 28, 0.06)',
  floating: '0 3px 12px rgba(23, 20, 28, 0.2)',
} as const;

export type ColorName = keyof ColorTokens;

/** Text and background colours with a contrast of at least 4.5:1. */
export const TONES = {
  primary: { foreground: 'primaryText', background: 'primaryTint' },
  info: { foreground: 'info', background: 'infoTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  neutral: { foreground: 'textMuted', background: 'border' },
  solid: { foreground: 'onPrimary', background: 'primary' },
  /** Over a map. */
  surface: { foreground: 'text', background: 'surface' },
  /** Over a photo or a cover. */
  overlay: { foreground: 'onPrimary', background: 'scrim' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;
export type Tone = keyof typeof TONES;

export interface Theme {
  isDark: boolean;
  colors: ColorTokens;
}

export const LIGHT_THEME: Theme = { isDark: false, colors: LIGHT_COLORS };
export const DARK_THEME: Theme = { isDark: true, colors: DARK_COLORS };
