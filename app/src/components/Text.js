// Text in one of the theme's styles. Titles and section names are headings to a screen reader.
import { Text as NativeText } from 'react-native';
import { tones, typography } from '../theme';

const HEADING_LEVELS = { title: 1, section: 2 };
// Display sizes are large already, and would leave the screen if they doubled.
const LARGEST_SCALE = { timer: 1.1, score: 1.2, number: 1.5, title: 1.6 };

export default function Text({ variant = 'body', tone, color, weight, align, style, ...props }) {
  const level = HEADING_LEVELS[variant];
  const ink = color ?? tones[tone]?.ink;
  return (
    <NativeText
      {...(level && !props.role && { role: 'heading', 'aria-level': level })}
      maxFontSizeMultiplier={LARGEST_SCALE[variant]}
      style={[
        typography[variant],
        ink && { color: ink },
        weight && { fontWeight: weight },
        align && { textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}
