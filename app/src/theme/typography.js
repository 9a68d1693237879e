// The typeface and the text styles.
import { Platform } from 'react-native';
import { colors } from './colors';

// Phones have the font built into the app. A browser draws its own until the file arrives.
const fontFamily = Platform.select({ web: 'Inter, system-ui, sans-serif', default: 'Inter' });

const style = (fontSize, lineHeight, fontWeight, color, extra) => ({
  fontFamily,
  fontSize,
  lineHeight,
  fontWeight,
  color,
  ...extra,
});

const figures = { fontVariant: ['tabular-nums'], letterSpacing: -0.5 };

export const typography = {
  timer: style(72, 84, '300', colors.heading, figures),
  score: style(48, 56, '700', colors.heading, figures),
  number: style(26, 32, '700', colors.heading, figures),
  title: style(24, 30, '700', colors.heading, { letterSpacing: -0.4 }),
  section: style(18, 24, '600', colors.heading, { letterSpacing: -0.2 }),
  strong: style(16, 22, '600', colors.text),
  reading: style(16, 24, '400', colors.text),
  label: style(14, 20, '600', colors.label),
  body: style(14, 20, '400', colors.secondary),
  caption: style(12, 17, '400', colors.secondary),
  tiny: style(11, 14, '500', colors.secondary),
};
