// The top of a challenge's page: its name and dates, with the person's progress once they are under way.
import { StyleSheet, View } from 'react-native';
import Hero from '../../../components/Hero';
import { Check, Clock, EyeOff, Users } from '../../../components/icons';
import Pill from '../../../components/Pill';
import ProgressRing from '../../../components/ProgressRing';
import Text from '../../../components/Text';
import { formatDayRange } from '../../../data/format';
import { colors, layout, space } from '../../../theme';
import { audienceOf, heroToneOf, timingOf } from '../wording';

export default function ChallengeHero({ challenge }) {
  const { title, phase, startsAt, endsAt, mine } = challenge;
  const isUpcoming = phase === 'upcoming';
  return (
    <Hero tone={heroToneOf(challenge)}>
      <Text variant="title" color={colors.white} maxFontSizeMultiplier={1.5}>
        {title}
      </Text>
      <View style={styles.below}>
        <View style={styles.facts}>
          <Text color={colors.white}>{formatDayRange(startsAt, endsAt)}</Text>
          <View style={layout.wrap}>
            <Pill onFill icon={Clock} label={timingOf(challenge)} />
            <Pill onFill icon={Users} label={audienceOf(challenge)} />
            {mine && isUpcoming && <Pill onFill icon={Check} label="Joined" />}
            {mine?.private && <Pill onFill icon={EyeOff} label="Private" />}
          </View>
        </View>
        {mine && !isUpcoming && (
          <ProgressRing onFill label="Your progress" percent={mine.progress} size={92} stroke={8}>
            <Text variant="title" role="none" color={colors.white} allowFontScaling={false}>
              {mine.progress}%
            </Text>
          </ProgressRing>
        )}
      </View>
    </Hero>
  );
}

const styles = StyleSheet.create({
  below: { ...layout.row, gap: space.sm },
  facts: { ...layout.grow, gap: space.md },
});
