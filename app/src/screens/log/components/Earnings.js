// The body of the summary. Until the server's `reply` comes, the figures are this device's own working.
import { activityType } from '@wellbeing/rules/catalogue';
import { localDay } from '@wellbeing/rules/days';
import { BODY_MINUTES_CAP, pointsEarned } from '@wellbeing/rules/xp';
import { StyleSheet, View } from 'react-native';
import FinishEmblem from '../../../components/FinishEmblem';
import Grid from '../../../components/Grid';
import Heading from '../../../components/Heading';
import { CloudOff } from '../../../components/icons';
import Notice from '../../../components/Notice';
import StatTile from '../../../components/StatTile';
import { iconOf } from '../../../data/activityIcons';
import { amountOf, joinFacts, paceOf } from '../../../data/activityText';
import { formatDay, formatMinutes, formatNumber } from '../../../data/format';
import { useActivitiesOn } from '../../../hooks/useActivities';
import { useMe } from '../../../hooks/useMe';
import { usePendingXp } from '../../../hooks/usePendingXp';
import { useUnits } from '../../../hooks/useUnits';
import { space } from '../../../theme';
import UnlockedBadges from '../../badges/components/UnlockedBadges';
import ChallengeEffects from '../../challenges/components/ChallengeEffects';
import LevelCard from '../../home/components/LevelCard';
import { gainOf } from '../entryForm';

const PRAISE = { body: 'Nicely done', mind: 'Time well spent', spirit: 'Worth remembering' };

// Points come from the running total, so an earlier remainder can tip one over.
function pointsFor(xp, { me, pendingXp }) {
  const pointsAt = (total) => pointsEarned({ [me.pointsPerXp]: total });
  return pointsAt(me.xp + pendingXp) - pointsAt(me.xp + pendingXp - xp);
}

function shortfallOf({ typeId }, { xp, cappedMinutes }) {
  if (cappedMinutes > 0) {
    return {
      title: 'Daily cap reached',
      message: `Body XP counts for ${formatMinutes(BODY_MINUTES_CAP)} a day, so ${formatMinutes(cappedMinutes)} earned none. Challenges and the company goal still count every minute.`,
    };
  }
  if (typeId === 'journal' && xp === 0) return { message: 'One journal entry a day earns XP.' };
  return null;
}

export default function Earnings({ activity, reply, isDelayed }) {
  const me = useMe();
  const units = useUnits();
  const pendingXp = usePendingXp();
  const type = activityType(activity.typeId);
  const gain = gainOf(activity, useActivitiesOn(activity.day));
  const { xp, points } = reply?.earned ?? {
    xp: gain.xp,
    points: me && pointsFor(gain.xp, { me, pendingXp }),
  };
  const shortfall = shortfallOf(activity, {
    xp,
    cappedMinutes: Math.max(gain.cappedMinutes, activity.cappedMinutes ?? 0),
  });

  return (
    <>
      <View style={styles.top}>
        <FinishEmblem icon={iconOf(type)} tone={type.pillar} />
        <Heading
          variant="title"
          align="center"
          title={reply?.levelledUp ? `You reached level ${reply.me.level}` : PRAISE[type.pillar]}
          subtitle={joinFacts(
            type.name,
            amountOf(activity, units),
            paceOf(activity, units)?.text,
            activity.day !== localDay(new Date()) && formatDay(activity.day),
          )}
        />
      </View>
      <Grid>
        <StatTile tone={type.pillar} label="Toward your level" value={`+${formatNumber(xp)}`} unit="XP" />
        {points !== undefined && (
          <StatTile
            label="To spend on rewards"
            value={`+${formatNumber(points)}`}
            unit={points === 1 ? 'point' : 'points'}
          />
        )}
      </Grid>
      {shortfall && <Notice {...shortfall} />}
      {isDelayed && (
        <Notice
          tone="warning"
          icon={CloudOff}
          title="Saved on this device"
          message="It is pending, and will sync by itself once the server can be reached."
        />
      )}
      {me && <LevelCard me={me} />}
      <UnlockedBadges badges={reply?.badges} />
      {reply && <ChallengeEffects effects={reply.challenges} />}
    </>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.lg, marginTop: -space.lg },
});
