// The console's menu on a wide screen.
import { StyleSheet } from 'react-native';
import Card from '../../../components/Card';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { colors, layout, radius, sizes, space, tones } from '../../../theme';

export default function SideMenu({ sections, current, onOpen }) {
  return (
    <Card flush role="navigation" aria-label="Console sections" style={styles.menu}>
      {sections.map(({ id, title, icon: Icon }) => {
        const isCurrent = id === current.id;
        const ink = isCurrent ? colors.brand : colors.label;
        return (
          <Touchable
            key={title}
            aria-current={isCurrent ? 'page' : undefined}
            style={[styles.item, isCurrent && styles.current]}
            onPress={() => onOpen(id)}
          >
            <Icon size={sizes.icon} color={ink} />
            <Text variant="label" color={ink} weight={isCurrent ? '600' : '500'} style={layout.grow}>
              {title}
            </Text>
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  menu: { width: 220, padding: space.sm },
  item: { ...layout.row, paddingHorizontal: space.md, borderRadius: radius.field },
  current: { backgroundColor: tones.brand.tint },
});
