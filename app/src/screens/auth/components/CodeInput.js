// Six boxes drawn under one unseen input, so that typing, pasting and autofill all behave as usual.
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import Field from '../../../components/Field';
import InputBox from '../../../components/InputBox';
import Text from '../../../components/Text';
import { layout, space, typography } from '../../../theme';

export const CODE_LENGTH = 6;

export default function CodeInput({ value, onChange, error, ...props }) {
  const [focused, setFocused] = useState(false);
  const nextBox = Math.min(value.length, CODE_LENGTH - 1);
  return (
    <Field label="Six-digit code" error={error}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <InputBox
              key={index}
              focused={focused && index === nextBox}
              invalid={Boolean(error)}
              style={styles.box}
            >
              <Text variant="number">{value[index]}</Text>
            </InputBox>
          ))}
        </View>
        <TextInput
          aria-label="Six-digit code"
          aria-invalid={Boolean(error)}
          value={value}
          onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          style={styles.input}
          {...props}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: space.sm },
  box: { flex: 1, height: 64, paddingHorizontal: 0, justifyContent: 'center' },
  // iOS sends no touches to a view that is any fainter, and a long press is how people paste.
  input: { ...layout.cover, opacity: 0.02, color: 'transparent', fontSize: typography.reading.fontSize },
});
