// Records as a table where there is room, and as rows where there isn't. The first column names the record.
import { StyleSheet, View } from 'react-native';
import IconButton from '../../../components/IconButton';
import { ChevronRight } from '../../../components/icons';
import Row from '../../../components/Row';
import Section from '../../../components/Section';
import { layout, space } from '../../../theme';
import useIsWide from '../hooks/useIsWide';
import Table from './Table';

// A column's `brief(item)` says its cell without the heading. Give `onOpen` or `actions(item)`, or neither.
export default function Records({ label, columns, items, onOpen, actions }) {
  const [first, ...rest] = columns;

  if (useIsWide()) {
    const open = (item) => (
      <IconButton icon={ChevronRight} label={`Open ${first.cell(item)}`} onPress={() => onOpen(item)} />
    );
    const buttons = (item) => <View style={layout.wrap}>{actions(item)}</View>;
    const controls = [
      onOpen && { title: 'Open', cell: open, flex: 0.5, numeric: true },
      actions && { title: 'Actions', cell: buttons, flex: 2.8, numeric: true },
    ];
    return (
      <Table
        label={label}
        columns={[...columns, ...controls.filter(Boolean)]}
        items={items}
        onRowPress={onOpen}
      />
    );
  }

  const hintOf = (item) =>
    [first.detail, ...rest.flatMap(({ brief, cell, detail }) => [brief ?? cell, detail])]
      .map((say) => say?.(item))
      .filter(Boolean)
      .join(' · ');
  return (
    <Section>
      {items.map((item, index) => (
        <View key={item.id ?? index}>
          <Row title={first.cell(item)} hint={hintOf(item)} onPress={onOpen && (() => onOpen(item))} />
          {actions && <View style={styles.actions}>{actions(item)}</View>}
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  actions: { ...layout.wrap, paddingHorizontal: space.lg, paddingBottom: space.md },
});
