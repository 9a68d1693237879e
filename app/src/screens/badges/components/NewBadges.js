// Home's prompt for newly unlocked badges, which stays until the person has been to see them.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Card from '../../../components/Card';
import { Award } from '../../../components/icons';
import Row from '../../../components/Row';
import { useHome } from '../../../hooks/useHome';
import { tones } from '../../../theme';
import { unlockedTitle } from '../looks';

const NAMES_SHOWN = 3;

export default function NewBadges() {
  const navigation = useNavigation();
  const badges = useHome().data?.newBadges;
  if (!badges?.length) return null;

  const names = badges.slice(0, NAMES_SHOWN).map(({ name }) => name);
  const more = badges.length > NAMES_SHOWN ? ` and ${badges.length - NAMES_SHOWN} more` : '';
  return (
    <Card flush style={styles.card}>
      <Row
        icon={Award}
        tone="warning"
        title={unlockedTitle(badges)}
        hint={names.join(', ') + more}
        onPress={() => navigation.navigate('Badges')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderColor: tones.warning.bright[1] },
});
