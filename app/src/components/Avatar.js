// A person's or team's initial on a disc.
import { colors, layout, radius, tones } from '../theme';
import Gradient from './Gradient';
import Text from './Text';

export default function Avatar({ name, size = 40, tone = 'brand' }) {
  const [initial = ''] = name.trim();
  return (
    <Gradient
      aria-hidden
      colors={tones[tone].fill}
      direction="diagonal"
      style={[layout.centred, { width: size, height: size, borderRadius: radius.pill }]}
    >
      <Text
        weight="600"
        color={colors.white}
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.5 }}
      >
        {initial.toUpperCase()}
      </Text>
    </Gradient>
  );
}
