// A line icon on a pale tile of its hue.
import { View } from 'react-native';
import { colors, layout, radius, tones } from '../theme';

export default function IconTile({ icon: Icon, tone = 'brand', size = 48, round, onFill }) {
  const tile = {
    width: size,
    height: size,
    borderRadius: round ? radius.pill : radius.field,
    backgroundColor: onFill ? colors.whiteVeil : tones[tone].tint,
  };
  return (
    <View aria-hidden style={[layout.centred, tile]}>
      <Icon size={size / 2} color={onFill ? colors.white : tones[tone].ink} />
    </View>
  );
}
