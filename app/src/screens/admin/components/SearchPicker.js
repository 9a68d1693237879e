// A field whose value is one record of a long list, or none. A value is { id, name }.
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import Field from '../../../components/Field';
import { ChevronDown, ChevronUp } from '../../../components/icons';
import InputBox from '../../../components/InputBox';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { colors, layout, sizes, space } from '../../../theme';
import SearchMatches from './SearchMatches';

export default function SearchPicker({ label, noneLabel, value, error, onChange, ...source }) {
  const [isOpen, setOpen] = useState(false);
  const button = useRef(null);
  const Chevron = isOpen ? ChevronUp : ChevronDown;
  const shown = value?.name ?? noneLabel;

  function choose(choice) {
    onChange(choice);
    setOpen(false);
    button.current.focus();
  }

  return (
    <Field label={label} error={error}>
      <Touchable
        ref={button}
        label={`${label}: ${shown}`}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
      >
        <InputBox invalid={Boolean(error)}>
          <Text variant="reading" style={styles.shown}>
            {shown}
          </Text>
          <Chevron size={sizes.icon} color={colors.hint} />
        </InputBox>
      </Touchable>
      {isOpen && <SearchMatches {...source} noneLabel={noneLabel} onChoose={choose} />}
    </Field>
  );
}

const styles = StyleSheet.create({
  shown: { ...layout.grow, paddingVertical: space.sm },
});
