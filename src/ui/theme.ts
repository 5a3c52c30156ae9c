import { createContext, useContext } from 'react';

const lightColors = {
  background: '#F3F2EE',
  surface: '#FFFFFF',
  text: '#12202B',
  textSecondary: '#44525D',
  border: '#75818A',
  divider: '#DEDDD7',
  accent: '#0B4A66',
  accentSubtle: '#E0EDF3',
  onAccent: '#FFFFFF',
  success: '#0F5536',
  successSubtle: '#E1F2E7',
  caution: '#5C4700',
  cautionSubtle: '#FBF1BF',
  warning: '#7A3300',
  warningSubtle: '#FFE6CE',
  warningFill: '#FFB877',
  onWarningFill: '#3A2410',
  danger: '#921717',
  dangerSubtle: '#FCE5E2',
  scrim: '#12202B80',
  shadow: '#12202B1A',
  transparent: 'transparent',
};

const darkColors: typeof lightColors = {
  background: '#0D1419',
  surface: '#18222A',
  text: '#E8EDF0',
  textSecondary: '#A9B6BF',
  border: '#72828D',
  divider: '#2A3741',
  accent: '#8CCBE8',
  accentSubtle: '#14313F',
  onAccent: '#0D1419',
  success: '#8AD9AE',
  successSubtle: '#133023',
  caution: '#EDD670',
  cautionSubtle: '#332C0E',
  warning: '#FFB877',
  warningSubtle: '#3A2410',
  warningFill: '#FFB877',
  onWarningFill: '#3A2410',
  danger: '#FFA9A0',
  dangerSubtle: '#401B1A',
  scrim: '#000000A6',
  shadow: '#00000080',
  transparent: 'transparent',
};

export type ColorName = keyof typeof lightColors;

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
}

export const lightTheme: Theme = { isDark: false, colors: lightColors };
export const darkTheme: Theme = { isDark: true, colors: darkColors };

/** Only the provider subscribes to the system's colour scheme, not each text and icon. */
export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** A text colour with the tinted background that it is legible on. */
export const tones = {
  neutral: { foreground: 'textSecondary', background: 'background' },
  accent: { foreground: 'accent', background: 'accentSubtle' },
  success: { foreground: 'success', background: 'successSubtle' },
  caution: { foreground: 'caution', background: 'cautionSubtle' },
  warning: { foreground: 'warning', background: 'warningSubtle' },
  danger: { foreground: 'danger', background: 'dangerSubtle' },
} as const;

export type Tone = keyof typeof tones;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radii = { badge: 8, control: 12, button: 14, card: 16, sheet: 24, pill: 999 } as const;
export const sizes = {
  touchTarget: 48,
  primaryButton: 56,
  contentMaxWidth: 720,
  /** Room below the text cursor for the rest of the field and its error. */
  caretClearance: 64,
  /** Below this width, bars and cards drop their decoration. */
  regularMinWidth: 375,
  tabletMinWidth: 740,
  tallWindowMinHeight: 700,
} as const;

export const fontFamilies = {
  regular: 'IBMPlexSans_400Regular',
  bold: 'IBMPlexSans_600SemiBold',
  mono: 'IBMPlexMono_400Regular',
} as const;

export const typography = {
  tab: { fontSize: 12, lineHeight: 16, fontFamily: fontFamilies.regular },
  caption: { fontSize: 14, lineHeight: 20, fontFamily: fontFamilies.regular },
  control: { fontSize: 15, lineHeight: 20, fontFamily: fontFamilies.regular },
  body: { fontSize: 17, lineHeight: 24, fontFamily: fontFamilies.regular },
  heading: { fontSize: 20, lineHeight: 26, fontFamily: fontFamilies.bold },
  title: { fontSize: 28, lineHeight: 34, fontFamily: fontFamilies.bold },
  score: { fontSize: 44, lineHeight: 48, fontFamily: fontFamilies.bold },
  report: { fontSize: 14, lineHeight: 21, fontFamily: fontFamilies.mono },
} as const;

/** Text in bars that never scroll grows less, so that large text leaves room for the content. */
export const BAR_MAX_FONT_SCALE = 1.3;
