// A card that says what is missing and what to do next.
import { StyleSheet } from 'react-native';
import { colors, space } from '../theme';
import Button from './Button';
import Card from './Card';
import Text from './Text';

export default function EmptyState({ icon: Icon, title, message, action }) {
  return (
    <Card style={styles.card}>
      {Icon && <Icon size={48} strokeWidth={1.25} color={colors.fieldBorder} />}
      <Text variant="strong" align="center">
        {title}
      </Text>
      {message ? <Text align="center">{message}</Text> : null}
      {action && <Button small variant="secondary" style={styles.action} {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: space.sm, paddingVertical: space.xxxl },
  action: { marginTop: space.sm, paddingHorizontal: space.xl },
});
