import {Platform} from 'react-native';

export const colors = {
  page: '#000000',
  card: '#1E1E1E',
  border: '#2A2A2A',
  well: '#121212',
  raised: '#2A2A2A',
  sheet: '#1A1A1A',
  inputBorder: '#707070',
  text: '#FFFFFF',
  muted: '#A5A5A5',
  highlight: '#FFD5A9',
  accent: '#FE954A',
  danger: '#FF6B6B',
  onAccent: '#000000',
  warm: '#3C3029',
  warmBorder: '#C87D48',
  peach: '#FFD5A9',
  peachShade: '#D9B58F',
  clear: 'transparent',
  halo: 'rgba(255, 213, 169, 0.1)',
  answer: '#5FD68A',
  scrim: 'rgba(0, 0, 0, 0.65)',
  button: '#FC6C14',
  buttonRim: '#A84D0C',
  buttonLine: 'rgba(255, 255, 255, 0.8)',
  buttonShine: 'rgba(255, 255, 255, 0.55)',
};

export const gradients = {
  brand: ['#FF6F02', '#FF7E85'],
  peach: [colors.peachShade, colors.peach, colors.peachShade],
  gloss: ['rgba(255, 255, 255, 0.2)', 'rgba(255, 255, 255, 0.4)'],
};

export const glow = {
  colors: ['#000000', '#101010', '#FF7E85', '#FD753F', '#101010', '#000000'],
  locations: [0, 0.2, 0.4, 0.55, 0.75, 1],
  opacity: 0.3,
};

export const space = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};
export const radius = {sm: 8, md: 12, lg: 16, xl: 24, pill: 999};
export const sizes = {
  target: 44,
  field: 48,
  button: 56,
  column: 560,
};

export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  heading: 'BricolageGrotesque-Bold',
};

// Phones scale points by the system's text size; browsers scale only rem.
const scalable = points =>
  Platform.OS === 'web' ? `${points / 16}rem` : points;

/** A browser draws letters that a font lacks in a serif unless told otherwise. */
export const typeface = font => ({
  fontFamily: Platform.OS === 'web' ? `${font}, system-ui, sans-serif` : font,
});

const textStyle = (font, size, lineHeight) => ({
  ...typeface(font),
  fontSize: scalable(size),
  lineHeight: scalable(lineHeight),
});

export const type = {
  numeral: textStyle(fonts.heading, 64, 72),
  display: textStyle(fonts.heading, 32, 38),
  title: textStyle(fonts.heading, 24, 30),
  heading: textStyle(fonts.heading, 20, 26),
  lead: textStyle(fonts.semibold, 18, 24),
  strong: textStyle(fonts.semibold, 16, 22),
  body: textStyle(fonts.regular, 16, 23),
  small: textStyle(fonts.regular, 14, 20),
  caption: textStyle(fonts.regular, 12, 17),
};

/** Keeps content in one readable column on a tablet or in a wide window. */
export const column = {
  width: '100%',
  maxWidth: sizes.column,
  alignSelf: 'center',
};
