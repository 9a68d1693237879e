// Rows that share one card, split by hairlines, under an optional heading.
import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, layout, radius, space } from '../theme';
import Card from './Card';
import Text from './Text';

export default function Section({ title, footnote, children }) {
  return (
    <View style={styles.section}>
      {title ? (
        <View style={styles.heading}>
          <View style={styles.bar} />
          <Text role="heading" aria-level={2} weight="500" style={layout.grow}>
            {title}
          </Text>
        </View>
      ) : null}
      <Card flush>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <View style={styles.hairline} />}
            {child}
          </Fragment>
        ))}
      </Card>
      {footnote ? <Text variant="caption">{footnote}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.md },
  heading: { ...layout.row, gap: space.sm, marginTop: space.sm },
  bar: { width: 4, height: 16, borderRadius: radius.bar, backgroundColor: colors.brand },
  hairline: { height: 1, marginHorizontal: space.lg, backgroundColor: colors.hairline },
});
