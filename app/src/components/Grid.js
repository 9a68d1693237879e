// Lays its children out in columns of equal width.
import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme';

export default function Grid({ columns = 2, children }) {
  return (
    <View style={styles.grid}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={[styles.cell, { width: `${Math.floor(10000 / columns) / 100}%` }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.md / 2 },
  cell: { padding: space.md / 2 },
});
