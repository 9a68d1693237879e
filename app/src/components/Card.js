// A white rounded panel; a button when it has `onPress`.
import { StyleSheet, View } from 'react-native';
import { colors, radius, shadows, space } from '../theme';
import Touchable from './Touchable';

export default function Card({ flush, style, ...props }) {
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, flush ? styles.flush : styles.padded, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { ...shadows.card, backgroundColor: colors.card, borderRadius: radius.card },
  padded: { padding: space.xl, gap: space.md },
  flush: { overflow: 'hidden' },
});
