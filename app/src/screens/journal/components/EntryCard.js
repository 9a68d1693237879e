// The beginning of one journal entry, which opens it.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Card from '../../../components/Card';
import { Clock, Heart } from '../../../components/icons';
import Pill from '../../../components/Pill';
import Text from '../../../components/Text';
import { formatDay } from '../../../data/format';
import { wordsOf } from '../../../services/journal';
import { layout, space, tones } from '../../../theme';

export default function EntryCard({ entry }) {
  const navigation = useNavigation();
  const { id, date, gratitudes, reflection, pending } = entry;
  return (
    <Card style={styles.card} onPress={() => navigation.navigate('JournalEntry', { id })}>
      <View style={layout.row}>
        <Text variant="label" tone="spirit" style={layout.grow}>
          {formatDay(date)}
        </Text>
        {pending && <Pill label="Pending" icon={Clock} tone="warning" />}
      </View>
      {gratitudes.filter(Boolean).map((gratitude, index) => (
        <View key={index} style={layout.row}>
          <Heart size={16} color={tones.spirit.ink} />
          <Text variant="reading" numberOfLines={2} style={layout.grow}>
            {gratitude}
          </Text>
        </View>
      ))}
      {reflection ? <Text numberOfLines={3}>{reflection}</Text> : null}
      {wordsOf(entry) ? null : <Text>You erased the words of this entry.</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, marginBottom: space.md },
});
