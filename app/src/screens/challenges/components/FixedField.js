// A field of the editor that can be read but not changed.
import { View } from 'react-native';
import Field from '../../../components/Field';
import { Lock } from '../../../components/icons';
import Text from '../../../components/Text';
import { colors, layout } from '../../../theme';

export default function FixedField({ label, value }) {
  return (
    <Field label={label}>
      <View accessible role="group" aria-label={`${label}: ${value}, locked`} style={layout.row}>
        <Text variant="reading" style={layout.grow}>
          {value}
        </Text>
        <Lock size={16} color={colors.hint} />
      </View>
    </Field>
  );
}
