// The mark on its disc, over a line that says what the app is for.
import { StyleSheet, View } from 'react-native';
import BrandMark from '../../../components/BrandMark';
import Gradient from '../../../components/Gradient';
import Text from '../../../components/Text';
import { gradients, layout, radius, shadows, space } from '../../../theme';

export default function Welcome() {
  return (
    <View style={styles.welcome}>
      <Gradient colors={gradients.bright} direction="diagonal" style={styles.disc}>
        <BrandMark size={52} />
      </Gradient>
      <Text variant="strong" align="center">
        Body, mind and spirit, a little every day
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  welcome: { alignItems: 'center', gap: space.lg, paddingVertical: space.sm },
  disc: { ...layout.centred, ...shadows.button, width: 80, height: 80, borderRadius: radius.pill },
});
