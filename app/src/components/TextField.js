// A labelled text input. Text past `limit` is counted, never cut, so nothing pasted is lost.
import { useState } from 'react';
import { Platform, StyleSheet, TextInput } from 'react-native';
import { formatNumber } from '../data/format';
import { colors, layout, space, typography } from '../theme';
import Field from './Field';
import InputBox from './InputBox';
import Text from './Text';

export default function TextField({
  label,
  hideLabel,
  compact,
  error,
  hint,
  limit,
  icon,
  suffix,
  trailing,
  style,
  boxStyle,
  onFocus,
  onBlur,
  ...props
}) {
  const [focused, setFocused] = useState(false);
  const counter = limit && `${formatNumber(props.value?.length ?? 0)} / ${formatNumber(limit)}`;
  return (
    <Field label={hideLabel ? null : label} error={error} hint={hint} counter={counter} style={style}>
      <InputBox icon={icon} focused={focused} invalid={Boolean(error)} style={boxStyle}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.hint}
          style={[
            styles.input,
            props.multiline && styles.multiline,
            props.multiline && !compact && styles.tall,
          ]}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          // It grows with its text. While it can scroll itself, iOS leaves it under the keyboard.
          scrollEnabled={props.multiline ? false : undefined}
          {...props}
        />
        {suffix ? <Text>{suffix}</Text> : trailing}
      </InputBox>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.reading,
    ...layout.grow,
    // A line height pushes single-line text off centre on iOS.
    lineHeight: undefined,
    alignSelf: 'stretch',
    paddingVertical: space.md,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {
    lineHeight: typography.reading.lineHeight,
    verticalAlign: 'top',
    // Grows with its text in a browser, as it does on a phone.
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
  tall: { minHeight: 120 },
});
