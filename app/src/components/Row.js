// A line of a list: icon tile, title, hint, and a value, a control or a chevron.
import { StyleSheet, View } from 'react-native';
import { colors, layout, sizes, space } from '../theme';
import { ChevronRight } from './icons';
import IconTile from './IconTile';
import Text from './Text';
import Touchable from './Touchable';

export default function Row({ icon, leading, tone, title, hint, value, trailing, style, ...props }) {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={[styles.row, style]} {...props}>
      {icon ? <IconTile icon={icon} tone={tone} size={44} /> : leading}
      <View style={layout.grow}>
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
});
