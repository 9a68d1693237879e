// The frame of every screen: header, scrolling column, pinned footer, safe areas and the keyboard.
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { KeyboardAvoidingView, RefreshControl, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import BackHeader from '../navigation/BackHeader';
import BrandHeader from '../navigation/BrandHeader';
import WhileFocused from '../navigation/WhileFocused';
import { colors, gradients, layout, sizes, space } from '../theme';
import Gradient from './Gradient';
import Scroller from './Scroller';

export default function Screen({
  variant = 'inner',
  scroll = true,
  wide,
  footer,
  overlay,
  onRefresh,
  scrollRef,
  contentStyle,
  children,
  ...header
}) {
  const insets = useSafeAreaInsets();
  const [refreshing, setRefreshing] = useState(false);
  const column = [layout.column, wide && styles.wide];
  // Under a tab, the tab bar clears the home bar.
  const safeBottom = variant === 'tab' ? 0 : insets.bottom;
  const contentBottom = footer ? 0 : safeBottom;

  async function refresh() {
    setRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setRefreshing(false);
    }
  }

  return (
    <View style={[styles.screen, variant === 'immersive' && styles.immersive]}>
      <WhileFocused>
        <StatusBar style={variant === 'flow' ? 'dark' : 'light'} />
      </WhileFocused>
      {variant === 'flow' && <Gradient colors={gradients.wash} direction="down" style={layout.cover} />}
      {variant === 'tab' ? <BrandHeader /> : <BackHeader variant={variant} column={column} {...header} />}
      <KeyboardAvoidingView behavior="padding" style={layout.grow}>
        {scroll ? (
          <Scroller
            ref={scrollRef}
            contentContainerStyle={[styles.scrolled, { paddingBottom: contentBottom }]}
            refreshControl={
              onRefresh && (
                <RefreshControl refreshing={refreshing} onRefresh={refresh} tintColor={colors.brand} />
              )
            }
          >
            <View style={[column, styles.content, contentStyle]}>{children}</View>
          </Scroller>
        ) : (
          <View style={[column, layout.grow, { marginBottom: contentBottom }, contentStyle]}>{children}</View>
        )}
        {footer ? (
          <View style={[{ paddingBottom: safeBottom }, variant === 'inner' && styles.footerBar]}>
            <View style={[column, styles.footer]}>{footer}</View>
          </View>
        ) : null}
      </KeyboardAvoidingView>
      {overlay}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  immersive: { backgroundColor: colors.immersive },
  wide: { maxWidth: sizes.wideColumn },
  scrolled: { flexGrow: 1 },
  content: { ...layout.page, flexGrow: 1, gap: space.lg },
  footerBar: { borderTopWidth: 1, borderTopColor: colors.hairline, backgroundColor: colors.card },
  footer: { gap: space.sm, paddingHorizontal: space.xl, paddingTop: space.md, paddingBottom: space.lg },
});
