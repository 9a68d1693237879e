// The mark on its disc, over the app's name and what it is for.
import { StyleSheet, View } from 'react-native';
import BrandMark from '../../../components/BrandMark';
import Gradient from '../../../components/Gradient';
import Heading from '../../../components/Heading';
import { gradients, layout, radius, shadows, space } from '../../../theme';

export default function Welcome() {
  return (
    <View style={styles.welcome}>
      <Gradient colors={gradients.bright} direction="diagonal" style={styles.disc}>
        <BrandMark size={52} />
      </Gradient>
      <Heading
        variant="title"
        align="center"
        title="Trefoil"
        subtitle="Body, mind and spirit, a little every day"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  welcome: { gap: space.md, paddingBottom: space.xs },
  disc: {
    ...layout.centred,
    ...shadows.button,
    alignSelf: 'center',
    width: 80,
    height: 80,
    borderRadius: radius.pill,
  },
});
