// Holds one tab's screen. In a browser a closed tab is only covered, so the Tab key would still enter it.
import { useIsFocused } from '@react-navigation/native';
import { Platform, StyleSheet, View } from 'react-native';
import { layout } from '../theme';
import { withinBoundary } from './ScreenBoundary';

export default function TabScene(props) {
  const isOpen = useIsFocused();
  return <View style={[layout.grow, !isOpen && styles.closed]}>{withinBoundary(props)}</View>;
}

const styles = StyleSheet.create({
  closed: Platform.select({ web: { visibility: 'hidden' }, default: {} }),
});
