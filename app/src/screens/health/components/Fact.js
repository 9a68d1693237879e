// One point about privacy: an icon, a short claim and a line that explains it.
import { StyleSheet, View } from 'react-native';
import IconTile from '../../../components/IconTile';
import Text from '../../../components/Text';
import { layout } from '../../../theme';

export default function Fact({ icon, title, text }) {
  return (
    <View style={styles.fact}>
      <IconTile icon={icon} size={36} />
      <View style={layout.grow}>
        <Text variant="label">{title}</Text>
        <Text>{text}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { ...layout.row, alignItems: 'flex-start' },
});
