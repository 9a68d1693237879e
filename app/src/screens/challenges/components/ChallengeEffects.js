// On the summary after a save: what it did to each challenge, or why it did nothing.
import { useNavigation } from '@react-navigation/native';
import { FINISHED } from '@wellbeing/rules/challenges/progress';
import { StyleSheet, View } from 'react-native';
import ProgressBar from '../../../components/ProgressBar';
import Section from '../../../components/Section';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { joinFacts } from '../../../data/activityText';
import { layout, space } from '../../../theme';
import { additionsText, verdictText } from '../wording';

function storyOf(effect) {
  const additions = additionsText(effect.added);
  if (!additions) return effect.explanation ? verdictText(effect) : 'No change.';
  return joinFacts(
    additions,
    effect.progress === FINISHED && effect.progressBefore < FINISHED && 'You finished it!',
  );
}

export default function ChallengeEffects({ effects }) {
  const navigation = useNavigation();
  // Nobody expects today's activity to count toward a challenge that is over.
  const worthTelling = effects.filter(({ reason, added }) => reason !== 'after_end' || additionsText(added));
  if (worthTelling.length === 0) return null;

  function renderEffect(effect) {
    const { challengeId: id, title, progressBefore, progress } = effect;
    const tone = progress === FINISHED ? 'success' : 'brand';
    return (
      <Touchable
        key={id}
        style={styles.effect}
        onPress={() => navigation.navigate('ChallengeDetail', { id })}
      >
        <View style={layout.row}>
          <Text variant="strong" weight="500" style={layout.grow}>
            {title}
          </Text>
          <Text variant="label" tone={tone}>
            {progress === progressBefore ? `${progress}%` : `${progressBefore}% to ${progress}%`}
          </Text>
        </View>
        <View aria-hidden>
          <ProgressBar label={title} percent={progress} tone={tone} />
        </View>
        <Text variant="caption">{storyOf(effect)}</Text>
      </Touchable>
    );
  }

  const countedFirst = worthTelling.sort((a, b) => Boolean(a.reason) - Boolean(b.reason));
  return <Section title="Your challenges">{countedFirst.map(renderEffect)}</Section>;
}

const styles = StyleSheet.create({
  effect: { gap: space.sm, padding: space.lg },
});
