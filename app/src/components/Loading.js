// A centred spinner.
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, layout, space } from '../theme';

export default function Loading() {
  return (
    <View style={styles.area}>
      <ActivityIndicator aria-label="Loading" size="large" color={colors.brand} />
    </View>
  );
}

const styles = StyleSheet.create({
  area: { ...layout.centred, flexGrow: 1, padding: space.xxxl },
});
