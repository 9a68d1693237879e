// A question's possible answers: five steps side by side, or a list of choices.
import { SCALE } from '@wellbeing/rules/questions';
import { StyleSheet, View } from 'react-native';
import ChipRow from '../../../components/ChipRow';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { colors, layout, radius, sizes, space, tones } from '../../../theme';

export default function AnswerChoices({ question, value, onChange }) {
  if (question.kind === 'choice') {
    const options = question.options.map((option) => ({ value: option, label: option }));
    return <ChipRow label={question.text} tone="mind" options={options} value={value} onChange={onChange} />;
  }
  return (
    <View style={styles.scale}>
      <View role="radiogroup" aria-label={question.text} style={styles.row}>
        {SCALE.map((step) => (
          <Touchable
            key={step}
            role="radio"
            aria-checked={step === value}
            label={`${step} out of ${SCALE.length}`}
            style={[styles.step, step === value && styles.chosen]}
            onPress={() => onChange(step)}
          >
            <Text variant="strong" color={step === value ? colors.white : tones.mind.ink}>
              {step}
            </Text>
          </Touchable>
        ))}
      </View>
      <View style={styles.row}>
        <Text variant="caption">Low</Text>
        <Text variant="caption">High</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { gap: space.xs },
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: space.xs },
  step: {
    ...layout.centred,
    flex: 1,
    minHeight: sizes.control,
    borderRadius: radius.field,
    backgroundColor: tones.mind.tint,
  },
  chosen: { backgroundColor: tones.mind.ink },
});
