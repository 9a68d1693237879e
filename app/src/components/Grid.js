// Lays its children out in columns of equal width, one fewer with large text. A short last row stretches.
import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../hooks/useRoom';
import { space } from '../theme';

export default function Grid({ columns = 2, children }) {
  const across = useIsLargeText() ? Math.max(1, columns - 1) : columns;
  return (
    <View style={styles.grid}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={[styles.cell, { width: `${Math.floor(10000 / across) / 100}%` }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.md / 2 },
  cell: { flexGrow: 1, padding: space.md / 2 },
});
