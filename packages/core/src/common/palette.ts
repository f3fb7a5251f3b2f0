/** Colour tokens shared by the app and the server-rendered pages. */
export const LIGHT_COLORS = {
  primary: '#d03f74',
  onPrimary: '#ffffff',
  primaryText: '#b82d61',
  primaryTint: '#fbecf1',
  background: '#f8f9fa',
  surface: '#ffffff',
  border: '#e9ecef',
  text: '#17141c',
  textMuted: '#5f6871',
  info: '#1c66d0',
  infoTint: '#eaf3ff',
  success: '#1b7a3d',
  successTint: '#e6f6ec',
  warning: '#8a5a00',
  warningTint: '#fff5dc',
  danger: '#c62838',
  dangerTint: '#fdecee',
  inverseSurface: '#17141c',
  scrim: 'rgba(23, 20, 28, 0.6)',
};
export type ColorTokens = typeof LIGHT_COLORS;

export const DARK_COLORS: ColorTokens = {
  primary: '#d03f74',
  onPrimary: '#ffffff',
  primaryText: '#f27ba5',
  primaryTint: '#3a2029',
  background: '#131116',
  surface: '#1e1b22',
  border: '#2f2b35',
  text: '#f5f3f6',
  textMuted: '#a9adb8',
  info: '#7db2ff',
  infoTint: '#1b2a44',
  success: '#6fd695',
  successTint: '#16301f',
  warning: '#ffcc5c',
  warningTint: '#372b10',
  danger: '#ff8f98',
  dangerTint: '#3d1c20',
  inverseSurface: '#38333f',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export const MAP_COLORS = {
  walked: '#d03f74',
  remaining: '#6b5b95',
  position: '#3185fc',
  post: '#c98200',
  casing: '#ffffff',
};

export const GRADIENTS = {
  primary: ['#d03f74', '#ff6f61'],
  dusk: ['#d03f74', '#6b5b95'],
  raspberry: ['#b02a5d', '#d03f74'],
  blue: ['#1a5fc4', '#2673e0'],
  orange: ['#a8470f', '#c2590f'],
  purple: ['#55467f', '#7765a8'],
  green: ['#17693a', '#23854b'],
} as const;
