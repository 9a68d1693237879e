// The bar under the tabs, with the Log button in its middle and a marker that slides to the open tab.
import { Animated, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import Gradient from '../components/Gradient';
import { Plus } from '../components/icons';
import Text from '../components/Text';
import Touchable from '../components/Touchable';
import useAnimatedNumber from '../hooks/useAnimatedNumber';
import { colors, gradients, layout, radius, shadows, sizes, space } from '../theme';
import { TABS } from './tabs';

const SLOTS = 5;
const LOG_SLOT = 2;
const MARKER_WIDTH = 36;
// VoiceOver has no word for a tab that isn't in a native tab bar.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const slotOf = (tabIndex) => (tabIndex < LOG_SLOT ? tabIndex : tabIndex + 1);

export default function TabBar({ state, navigation, insets }) {
  const width = Math.min(useWindowDimensions().width, sizes.column) / SLOTS;
  const translateX = useAnimatedNumber(slotOf(state.index) * width + (width - MARKER_WIDTH) / 2);

  function open({ key, name }) {
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View style={layout.column}>
        <View role="tablist" style={styles.tabs}>
          {state.routes.map((route, index) => {
            const Icon = TABS[route.name];
            const isOpen = index === state.index;
            const ink = isOpen ? colors.brand : colors.hint;
            return (
              <Touchable
                key={route.key}
                role={TAB_ROLE}
                label={route.name}
                aria-selected={isOpen}
                onPress={() => open(route)}
                style={[styles.slot, { width }, index === LOG_SLOT && { marginLeft: width }]}
              >
                <View style={styles.icon}>
                  <Icon size={24} strokeWidth={isOpen ? 2.2 : 1.9} color={ink} />
                </View>
                <Text variant="tiny" weight={isOpen ? '600' : '500'} color={ink} maxFontSizeMultiplier={1.1}>
                  {route.name}
                </Text>
              </Touchable>
            );
          })}
        </View>
        <Touchable
          label="Log activity"
          onPress={() => navigation.navigate('Log')}
          style={[styles.slot, styles.log, { width, left: LOG_SLOT * width }]}
        >
          <Gradient colors={gradients.brand} style={[styles.icon, styles.plus]}>
            <Plus size={22} strokeWidth={2.5} color={colors.white} />
          </Gradient>
          <Text variant="tiny" weight="600" color={colors.label} maxFontSizeMultiplier={1.1}>
            Log
          </Text>
        </Touchable>
        <Animated.View style={[styles.markerPlace, { transform: [{ translateX }] }]}>
          <Gradient colors={gradients.bright} style={styles.marker} />
        </Animated.View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { ...shadows.tabBar, backgroundColor: colors.card },
  tabs: { flexDirection: 'row' },
  slot: { ...layout.centred, height: 66, gap: 2, paddingTop: space.xs },
  log: { position: 'absolute' },
  icon: { ...layout.centred, width: 52, height: 32 },
  plus: { ...shadows.button, borderRadius: radius.pill },
  markerPlace: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
  marker: { width: MARKER_WIDTH, height: 4, borderRadius: radius.bar },
});
