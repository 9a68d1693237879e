// A line of a list: icon tile, title, hint, and a value, a control or a chevron.
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../hooks/useRoom';
import { colors, layout, sizes, space } from '../theme';
import { ChevronRight } from './icons';
import IconTile from './IconTile';
import Text from './Text';
import Touchable from './Touchable';

export default function Row({ icon, leading, tone, title, hint, value, trailing, style, ...props }) {
  const Container = props.onPress ? Touchable : View;
  // Large text takes the icon's place, and sends anything wide at the end to a line of its own.
  const isLarge = useIsLargeText();
  return (
    <Container style={[styles.row, isLarge && styles.wrapping, style]} {...props}>
      {icon ? !isLarge && <IconTile icon={icon} tone={tone} size={44} /> : leading}
      <View style={isLarge ? styles.wideWords : layout.grow}>
        <Text variant="strong" weight="500" tone={tone === 'danger' ? tone : undefined}>
          {title}
        </Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </View>
      {value !== undefined && <Text variant="label">{value}</Text>}
      {trailing ?? (props.onPress && <ChevronRight size={sizes.icon} color={colors.fieldBorder} />)}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.row, minHeight: 60, paddingHorizontal: space.lg, paddingVertical: space.md },
  wrapping: { flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: space.xs },
  wideWords: { flexGrow: 1, flexBasis: '58%', minWidth: 0 },
});
