// A search input with a button that clears it.
import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../theme';
import IconButton from './IconButton';
import { Search, X } from './icons';
import TextField from './TextField';

export default function SearchField(props) {
  const clear = <IconButton icon={X} label="Clear search" onPress={() => props.onChangeText('')} />;
  return (
    <TextField
      hideLabel
      role="searchbox"
      icon={Search}
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      boxStyle={styles.box}
      trailing={props.value ? clear : null}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  box: { paddingRight: space.xs, borderRadius: radius.card, backgroundColor: colors.card },
});
