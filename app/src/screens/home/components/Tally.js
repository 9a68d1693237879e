// A count with its icon on a tinted strip.
import { StyleSheet, View } from 'react-native';
import Text from '../../../components/Text';
import { layout, radius, space, tones } from '../../../theme';

export default function Tally({ icon: Icon, tone, text }) {
  return (
    <View style={[styles.tally, { backgroundColor: tones[tone].tint }]}>
      <Icon size={18} color={tones[tone].ink} />
      <Text variant="label" tone={tone}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tally: {
    ...layout.centred,
    flexDirection: 'row',
    flexGrow: 1,
    minWidth: '40%',
    gap: 6,
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.field,
  },
});
