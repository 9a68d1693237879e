// A tile for a grid of choices: icon and count on top, title and hint below.
import { StyleSheet, View } from 'react-native';
import { colors, layout, radius, shadows, space, tones } from '../theme';
import Gradient from './Gradient';
import IconTile from './IconTile';
import Pill from './Pill';
import Text from './Text';
import Touchable from './Touchable';

export default function GridTile({ icon, title, hint, badge, tone = 'brand', filled, style, ...props }) {
  const ink = filled ? colors.white : undefined;
  return (
    <Touchable style={[styles.tile, style]} {...props}>
      {filled && <Gradient colors={tones[tone].fill} direction="diagonal" style={styles.fill} />}
      <View style={styles.top}>
        <IconTile icon={icon} tone={tone} size={40} onFill={filled} />
        {badge ? <Pill label={badge} onFill={filled} /> : null}
      </View>
      <View>
        <Text variant="label" weight="700" color={ink ?? colors.text}>
          {title}
        </Text>
        {hint ? (
          <Text variant="caption" color={ink}>
            {hint}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...shadows.card,
    flexGrow: 1,
    minHeight: 120,
    gap: space.md,
    padding: space.lg,
    justifyContent: 'space-between',
    borderRadius: radius.tile,
    backgroundColor: colors.card,
  },
  fill: { ...layout.cover, borderRadius: radius.tile },
  top: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'space-between' },
});
