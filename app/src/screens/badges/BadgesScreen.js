// The six ladders of badges, with one celebration for any that nothing has announced yet.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Celebration from '../../components/Celebration';
import Dialog from '../../components/Dialog';
import Grid from '../../components/Grid';
import Heading from '../../components/Heading';
import { Award } from '../../components/icons';
import Pill from '../../components/Pill';
import QueryState from '../../components/QueryState';
import Screen from '../../components/Screen';
import { space } from '../../theme';
import BadgeRow from './components/BadgeRow';
import LadderTile from './components/LadderTile';
import { LOOKS, unlockedTitle } from './looks';
import useBadges from './useBadges';

export default function BadgesScreen() {
  const { query, fresh } = useBadges();
  const [hasCelebrated, setHasCelebrated] = useState(false);
  const [opened, setOpened] = useState(null);
  const badges = query.data?.items ?? [];
  const earned = badges.filter((badge) => badge.earnedAt).length;
  const tiersOf = (ladder) => badges.filter((badge) => badge.ladder === ladder);
  const isFresh = ({ id }) => fresh.some((badge) => badge.id === id);
  const unannounced = fresh
    .filter((badge) => !badge.celebrated)
    .sort((a, b) => b.earnedAt.localeCompare(a.earnedAt));

  return (
    <Screen title="Badges" onRefresh={query.refetch}>
      <QueryState query={query}>
        {({ progress }) => (
          <>
            <Heading
              title={`${earned} of ${badges.length} earned`}
              subtitle={
                earned > 0
                  ? 'Open a ladder to see every tier.'
                  : 'Log an activity, breathe or write a journal entry to start climbing.'
              }
            />
            <Grid>
              {Object.keys(LOOKS).map((ladder) => (
                <LadderTile
                  key={ladder}
                  ladder={ladder}
                  tiers={tiersOf(ladder)}
                  reached={progress[ladder]}
                  isNew={tiersOf(ladder).some(isFresh)}
                  onPress={() => setOpened(ladder)}
                />
              ))}
            </Grid>
          </>
        )}
      </QueryState>

      {opened && (
        <Dialog
          hero
          tone={LOOKS[opened].tone}
          title={`${LOOKS[opened].name} badges`}
          onClose={() => setOpened(null)}
        >
          <View>
            {tiersOf(opened).map((badge) => (
              <BadgeRow
                key={badge.id}
                badge={badge}
                style={styles.row}
                trailing={isFresh(badge) && <Pill label="New" tone="warning" style={styles.pill} />}
              />
            ))}
          </View>
        </Dialog>
      )}
      {unannounced.length > 0 && !hasCelebrated && !opened && (
        <Celebration
          icon={Award}
          title={unlockedTitle(unannounced)}
          message="Everything you have logged counts."
          onClose={() => setHasCelebrated(true)}
        >
          <View>
            {unannounced.map((badge) => (
              <BadgeRow key={badge.id} badge={badge} style={styles.row} />
            ))}
          </View>
        </Celebration>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 0, paddingVertical: space.sm },
  pill: { alignSelf: 'center' },
});
