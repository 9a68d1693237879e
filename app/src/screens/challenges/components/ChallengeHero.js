// The top of a challenge's page: its name and dates, with the person's progress once they have joined.
import { StyleSheet, View } from 'react-native';
import Hero from '../../../components/Hero';
import { Clock, Users } from '../../../components/icons';
import Pill from '../../../components/Pill';
import ProgressRing from '../../../components/ProgressRing';
import Text from '../../../components/Text';
import { formatDayRange } from '../../../data/format';
import { colors, layout, space } from '../../../theme';
import { audienceOf, timingOf } from '../wording';

export default function ChallengeHero({ challenge }) {
  const { title, startsAt, endsAt, mine } = challenge;
  return (
    <Hero>
      <Text variant="title" color={colors.white}>
        {title}
      </Text>
      <View style={layout.row}>
        <View style={styles.facts}>
          <Text color={colors.white}>{formatDayRange(startsAt, endsAt)}</Text>
          <View style={mine ? styles.stacked : layout.wrap}>
            <Pill onFill icon={Clock} label={timingOf(challenge)} />
            <Pill onFill icon={Users} label={audienceOf(challenge)} />
          </View>
        </View>
        {mine && (
          <ProgressRing onFill label="Your progress" percent={mine.progress} size={100} stroke={9}>
            <Text variant="number" color={colors.white} allowFontScaling={false}>
              {mine.progress}%
            </Text>
          </ProgressRing>
        )}
      </View>
    </Hero>
  );
}

const styles = StyleSheet.create({
  facts: { ...layout.grow, gap: space.md },
  stacked: { gap: space.sm },
});
