// The gradient band above each tab, with the mark and the name.
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import BrandMark from '../components/BrandMark';
import Gradient from '../components/Gradient';
import Text from '../components/Text';
import { colors, gradients, layout, shadows, sizes, space } from '../theme';

const STOP_PLACES = [0, 0.66, 1];

export default function BrandHeader() {
  const { top } = useSafeAreaInsets();
  return (
    <Gradient
      colors={gradients.header}
      locations={STOP_PLACES}
      style={[styles.band, { paddingTop: top, minHeight: top + sizes.header }]}
    >
      <BrandMark size={28} />
      <Text variant="caption" weight="600" color={colors.white} allowFontScaling={false} style={styles.name}>
        TREFOIL
      </Text>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  band: {
    ...layout.centred,
    ...shadows.header,
    zIndex: 1,
    flexDirection: 'row',
    gap: space.sm,
  },
  name: { letterSpacing: 2.5 },
});
