// The top of a screen outside the tabs: a way back, a title and an optional action.
import { NavigationContext } from '@react-navigation/native';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Gradient from '../components/Gradient';
import IconButton from '../components/IconButton';
import { ChevronLeft, X } from '../components/icons';
import Text from '../components/Text';
import { colors, gradients, layout, shadows, sizes, space } from '../theme';

export default function BackHeader({ variant, title, action, onBack, close, column }) {
  const navigation = useContext(NavigationContext);
  const { top } = useSafeAreaInsets();
  const isBand = variant === 'inner';
  const ink = variant === 'flow' ? colors.heading : colors.white;

  function goBack() {
    if (navigation.canGoBack()) navigation.goBack();
    // A link opened while signed out has nothing beneath it.
    else navigation.replace(navigation.getState().routeNames[0]);
  }

  return (
    <View style={[{ paddingTop: top }, isBand && styles.band]}>
      {isBand && <Gradient colors={gradients.brand} style={layout.cover} />}
      <View style={[styles.bar, column]}>
        <View style={styles.side}>
          {onBack !== null && (
            <IconButton
              icon={close ? X : ChevronLeft}
              label={close ? 'Close' : 'Back'}
              color={ink}
              background={isBand ? colors.whiteVeil : undefined}
              onPress={onBack ?? goBack}
            />
          )}
        </View>
        <View style={layout.grow}>
          {title ? (
            <Text
              variant="section"
              aria-level={1}
              color={ink}
              align="center"
              numberOfLines={2}
              maxFontSizeMultiplier={1.4}
            >
              {title}
            </Text>
          ) : null}
        </View>
        <View style={styles.side}>{action}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  band: { ...shadows.header, zIndex: 1, backgroundColor: colors.brand },
  bar: { ...layout.row, minHeight: sizes.header, paddingHorizontal: space.lg, paddingVertical: space.sm },
  side: { minWidth: sizes.target },
});
