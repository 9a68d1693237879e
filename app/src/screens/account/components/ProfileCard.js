// Who is signed in, and where they work.
import { StyleSheet, View } from 'react-native';
import Avatar from '../../../components/Avatar';
import Card from '../../../components/Card';
import { Building2, Users } from '../../../components/icons';
import Pill from '../../../components/Pill';
import Text from '../../../components/Text';
import { plural } from '../../../data/format';
import { useIsLargeText } from '../../../hooks/useRoom';
import { colors, layout, radius, space } from '../../../theme';

export default function ProfileCard({ me }) {
  const isLarge = useIsLargeText();
  return (
    <Card style={styles.card}>
      <View style={styles.person}>
        {!isLarge && <Avatar name={me.displayName} size={64} />}
        <View style={layout.grow}>
          <Text variant="section" weight="700">
            {me.displayName}
          </Text>
          <Text>{me.email}</Text>
          <Text variant="label" tone="brand">{`Level ${me.level} · ${plural(me.points, 'point')}`}</Text>
        </View>
      </View>
      <View style={styles.tags}>
        <Pill icon={Building2} label={me.orgName} />
        {me.teamName ? <Pill icon={Users} label={me.teamName} /> : null}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg, borderRadius: radius.tile },
  person: { ...layout.row, gap: space.lg },
  tags: { ...layout.wrap, paddingTop: space.lg, borderTopWidth: 1, borderTopColor: colors.hairline },
});
