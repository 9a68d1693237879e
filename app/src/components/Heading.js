// A title with an optional grey line beneath it and an action beside it.
import { StyleSheet, View } from 'react-native';
import { layout, space } from '../theme';
import Text from './Text';

export default function Heading({ title, subtitle, action, variant = 'section', align }) {
  return (
    <View style={layout.row}>
      <View style={styles.words}>
        <Text variant={variant} align={align}>
          {title}
        </Text>
        {subtitle ? <Text align={align}>{subtitle}</Text> : null}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  words: { ...layout.grow, gap: space.xs },
});
