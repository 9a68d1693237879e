// Activity types to choose from, each with its rate and a star that makes it a favourite.
import { StyleSheet, View } from 'react-native';
import Row from '../../../components/Row';
import Section from '../../../components/Section';
import { PILLARS } from '../../../data/pillars';
import { layout, space } from '../../../theme';
import FavouriteStar from './FavouriteStar';
import TypeIcon from './TypeIcon';

export default function TypeList({ title, types, onChoose }) {
  return (
    <Section title={title}>
      {types.map((type) => (
        <View key={type.id} style={styles.line}>
          <Row
            leading={<TypeIcon typeId={type.id} />}
            title={type.name}
            hint={type.pillar === 'body' ? `${type.xpPerMinute} XP a minute` : PILLARS[type.pillar].name}
            trailing={false}
            style={layout.grow}
            onPress={() => onChoose(type.id)}
          />
          {type.pillar === 'body' && <FavouriteStar type={type} />}
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', paddingRight: space.sm },
});
