// Rows under column headings. A column is { title, cell(item), detail(item), flex, numeric }.
import { Pressable, StyleSheet, View } from 'react-native';
import Card from '../../../components/Card';
import Text from '../../../components/Text';
import { colors, layout, space } from '../../../theme';

export default function Table({ label, columns, items, onRowPress }) {
  // Pressing a row is a short cut for the mouse; the keyboard uses the button in it.
  const Line = onRowPress ? Pressable : View;
  const cellStyle = ({ flex = 1, numeric }) => [layout.grow, { flex }, numeric ? styles.end : styles.start];

  function renderCell(column, item, isFirst) {
    const content = column.cell(item);
    if (typeof content !== 'string') return content;
    return (
      <Text variant={isFirst ? 'label' : 'body'} style={styles.text}>
        {content}
      </Text>
    );
  }

  return (
    <Card flush role="table" aria-label={label}>
      <View role="row" style={[styles.row, styles.headings]}>
        {columns.map((column) => (
          <View key={column.title} role="columnheader" style={cellStyle(column)}>
            <Text variant="caption" weight="600" align={column.numeric ? 'right' : undefined}>
              {column.title}
            </Text>
          </View>
        ))}
      </View>
      {items.map((item, index) => (
        <Line
          key={item.id ?? index}
          role="row"
          style={[styles.row, styles.ruled]}
          {...(onRowPress && { tabIndex: -1, onPress: () => onRowPress(item) })}
        >
          {columns.map((column, place) => (
            <View key={column.title} role="cell" style={cellStyle(column)}>
              {renderCell(column, item, place === 0)}
              {column.detail && (
                <Text variant="caption" style={styles.text}>
                  {column.detail(item)}
                </Text>
              )}
            </View>
          ))}
        </Line>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.row, paddingHorizontal: space.lg, paddingVertical: space.sm },
  headings: { paddingVertical: space.md, backgroundColor: colors.field },
  ruled: { minHeight: 52, borderTopWidth: 1, borderTopColor: colors.hairline },
  start: { alignItems: 'flex-start' },
  end: { alignItems: 'flex-end' },
  text: { maxWidth: '100%' },
});
