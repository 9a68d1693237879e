// Near the top of a challenge's page: the person's place, their team's, and what would lift them.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Grid from '../../../components/Grid';
import { TrendingUp } from '../../../components/icons';
import Notice from '../../../components/Notice';
import StatTile from '../../../components/StatTile';
import Touchable from '../../../components/Touchable';
import { formatNumber } from '../../../data/format';
import { useLeaderboard } from '../hooks/useLeaderboard';
import { hasPlace, ordinal, overtakingText } from '../ranks';

const PLACE_NAMES = { running: 'Your place', provisional: 'Your place so far', final: 'Your final place' };

export default function Standing({ challenge }) {
  const navigation = useNavigation();
  const { id, scope, phase, mine } = challenge;
  const people = useLeaderboard(id, 'individual');
  const teams = useLeaderboard(scope === 'company' ? id : null, 'team');
  const overtaking = phase === 'running' && people.me && overtakingText(challenge, people.me);

  const renderPlace = (view, name, { me, total }) => (
    <Touchable style={styles.tile} onPress={() => navigation.navigate('Leaderboard', { id, view })}>
      <StatTile
        value={me && hasPlace(me) ? ordinal(me.rank) : '–'}
        unit={me && hasPlace(me) ? `of\u00a0${formatNumber(total)}` : undefined}
        label={name}
      />
    </Touchable>
  );

  return (
    <>
      <Grid>
        {renderPlace('individual', PLACE_NAMES[phase], people)}
        {teams.me?.rank ? (
          renderPlace('team', 'Your team', teams)
        ) : (
          <StatTile value={mine.activeDays} label={mine.activeDays === 1 ? 'Active day' : 'Active days'} />
        )}
      </Grid>
      {overtaking && <Notice icon={TrendingUp} message={overtaking} />}
    </>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
});
