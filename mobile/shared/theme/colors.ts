export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  background: '#FAF9F6',
  surface: '#FFFFFF',
  surfaceVariant: '#F1F0EB',
  outline: '#E4E2DB',
  /** The border of an unchecked control; 3:1 against the backgrounds. */
  controlOutline: '#7C8580',
  onSurface: '#16201C',
  onSurfaceVariant: '#56605B',
  inverseSurface: '#16201C',
  onInverseSurface: '#FFFFFF',
  accent: '#27694F',
  onAccent: '#FFFFFF',
  accentContainer: '#E2F0E8',
  warning: '#8A5410',
  danger: '#B92D2D',
  /** Behind photos and the camera preview, in both schemes. */
  mediaBackground: '#000000',
  mediaScrim: '#000000A6',
  onMedia: '#FFFFFF',
  green: '#27694F',
  greenContainer: '#E2F0E8',
  blue: '#2B5FB4',
  blueContainer: '#E3EAF6',
  violet: '#7147B8',
  violetContainer: '#ECE6F5',
  teal: '#0F6C78',
  tealContainer: '#DEEDEE',
  pink: '#A83568',
  pinkContainer: '#F6E4EA',
  orange: '#8A5410',
  orangeContainer: '#FBEFD9',
  olive: '#5C6612',
  oliveContainer: '#ECEFD6',
  gray: '#56605B',
  grayContainer: '#ECEBE6',
  red: '#B92D2D',
  redContainer: '#FBE9E7',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

/** A hue with a foreground color, `colors[tint]`, and a background, `colors[tint + 'Container']`. */
export type Tint =
  'green' | 'blue' | 'violet' | 'teal' | 'pink' | 'orange' | 'olive' | 'gray' | 'red';

const DARK_COLORS: Colors = {
  background: '#121315',
  surface: '#1C1E20',
  surfaceVariant: '#26292B',
  outline: '#2F3235',
  controlOutline: '#868D89',
  onSurface: '#E8EAE8',
  onSurfaceVariant: '#A2A9A5',
  inverseSurface: '#E8EAE8',
  onInverseSurface: '#121315',
  accent: '#63C39A',
  onAccent: '#0D1F17',
  accentContainer: '#1B3329',
  warning: '#E9B665',
  danger: '#F58A85',
  mediaBackground: '#000000',
  mediaScrim: '#000000A6',
  onMedia: '#FFFFFF',
  green: '#63C39A',
  greenContainer: '#1B3329',
  blue: '#8AB4F8',
  blueContainer: '#222B3A',
  violet: '#BFA2F2',
  violetContainer: '#2D283A',
  teal: '#62C7D4',
  tealContainer: '#1C2F33',
  pink: '#F192BA',
  pinkContainer: '#37252E',
  orange: '#E9B665',
  orangeContainer: '#372B17',
  olive: '#BFCB6B',
  oliveContainer: '#2B2F1B',
  gray: '#A2A9A5',
  grayContainer: '#2A2D30',
  red: '#F58A85',
  redContainer: '#3A2222',
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };
