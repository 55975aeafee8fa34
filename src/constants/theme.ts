const lightColors = {
  background: '#F5F6F1',
  surface: '#FFFFFF',
  surfaceMuted: '#ECEFE7',
  border: '#DDE2D8',
  foreground: '#14201A',
  foregroundMuted: '#4D5B52',
  primary: '#1B6B3F',
  primaryContainer: '#DDF0E3',
  onPrimary: '#FFFFFF',
  warning: '#7A5200',
  warningContainer: '#FCEFC9',
  info: '#17608F',
  infoContainer: '#DCEEF9',
  error: '#B3261E',
  errorContainer: '#FBE3E0',
  grain: '#F2B424',
  scrim: 'rgba(12, 18, 14, 0.55)',
  // The hero colors are the same in both themes.
  heroStart: '#1B6B3F',
  heroEnd: '#0C3520',
  onHero: '#FFFFFF',
  onHeroMuted: '#D3E8DA',
  onHeroGrain: '#FFD566',
  onHeroStable: '#5CF097',
  heroControl: 'rgba(255, 255, 255, 0.14)',
  heroInset: 'rgba(0, 0, 0, 0.22)',
};

export type ColorName = keyof typeof lightColors;

const darkColors: Record<ColorName, string> = {
  ...lightColors,
  background: '#0C120E',
  surface: '#161F19',
  surfaceMuted: '#202B24',
  border: '#2B382F',
  foreground: '#F0F4EF',
  foregroundMuted: '#B0BDB3',
  primary: '#5FCB8A',
  primaryContainer: '#15382A',
  onPrimary: '#07210F',
  warning: '#F4BE3F',
  warningContainer: '#3A2E0C',
  info: '#7CC4F0',
  infoContainer: '#12303F',
  error: '#FF9A8F',
  errorContainer: '#431714',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export interface Theme {
  name: 'light' | 'dark';
  colors: Record<ColorName, string>;
}

export const THEMES: Record<Theme['name'], Theme> = {
  light: { name: 'light', colors: lightColors },
  dark: { name: 'dark', colors: darkColors },
};

/** Each tone pairs a content color with the container that it is legible on. */
export const TONES = {
  neutral: { content: 'foregroundMuted', container: 'surfaceMuted' },
  primary: { content: 'primary', container: 'primaryContainer' },
  warning: { content: 'warning', container: 'warningContainer' },
  info: { content: 'info', container: 'infoContainer' },
  error: { content: 'error', container: 'errorContainer' },
  hero: { content: 'onHero', container: 'heroControl' },
} satisfies Record<string, { content: ColorName; container: ColorName }>;
export type Tone = keyof typeof TONES;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 };
export const radii = { control: 12, card: 16, sheet: 24, pill: 999 };

export const shadows = {
  card: '0 1px 3px rgba(20, 32, 26, 0.07)',
  floating: '0 8px 24px rgba(8, 20, 12, 0.24)',
};

export const layout = {
  minTouchTarget: 48,
  /** For controls that the operator presses in a moving cab. */
  cabTouchTarget: 56,
  wideBreakpoint: 900,
  shortBreakpoint: 500,
  minLandscapeWidth: 640,
  narrowContentWidth: 720,
  wideContentWidth: 1600,
};

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 36, lineHeight: 44, letterSpacing: -1 },
  title: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  figure: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  value: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  heading: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  tab: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
};
export type TextVariant = keyof typeof typography;
