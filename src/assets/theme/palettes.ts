export type Tone =
  'accent' | 'danger' | 'duress' | 'neutral' | 'success' | 'warning';

export interface ToneColors {
  /** Text and icons on a surface or on `tint`. */
  color: string;
  /** A background under white text. */
  fill: string;
  tint: string;
}

const darkColors = {
  accent: '#93A8FF',
  background: '#14152A',
  border: '#2F3A66',
  controlBorder: '#6B78A6',
  danger: '#FF8A92',
  duress: '#C9A8FF',
  onFill: '#FFFFFF',
  /** Text on an `onFill` background. */
  onInverse: '#141938',
  scrim: '#05060FB8',
  success: '#4FDCA8',
  surface: '#1C2444',
  surfaceRaised: '#26305A',
  text: '#FFFFFF',
  textSecondary: '#AEB9D2',
  warning: '#FFC65C',
};

export type ThemeColors = typeof darkColors;
export type ColorName = keyof ThemeColors;

const lightColors: ThemeColors = {
  accent: '#3450C8',
  background: '#F6F6FC',
  border: '#DDE0EE',
  controlBorder: '#7F89A6',
  danger: '#B81F2D',
  duress: '#6B35C4',
  onFill: '#FFFFFF',
  onInverse: '#141938',
  scrim: '#14193880',
  success: '#0A6E4B',
  surface: '#FFFFFF',
  surfaceRaised: '#EBEDF8',
  text: '#141938',
  textSecondary: '#525D78',
  warning: '#855400',
};

export interface Theme {
  colors: ThemeColors;
  isDark: boolean;
  tones: Record<Tone, ToneColors>;
}

/** 14% opacity as a hexadecimal alpha channel. */
const TINT_ALPHA = '24';

function createTone(color: string, fill: string): ToneColors {
  return { color, fill, tint: `${color}${TINT_ALPHA}` };
}

function createTheme(colors: ThemeColors, isDark: boolean): Theme {
  return {
    colors,
    isDark,
    tones: {
      accent: createTone(colors.accent, '#4662DE'),
      danger: createTone(colors.danger, '#D92D3A'),
      duress: createTone(colors.duress, '#7440D1'),
      neutral: createTone(colors.textSecondary, '#525D78'),
      success: createTone(colors.success, '#0E8058'),
      warning: createTone(colors.warning, '#855400'),
    },
  };
}

export const darkTheme = createTheme(darkColors, true);
export const lightTheme = createTheme(lightColors, false);
