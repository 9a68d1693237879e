// The Mind and Spirit pillars in the picker, whose activities are done in the app.
import { useNavigation } from '@react-navigation/native';
import { activityType } from '@wellbeing/rules/catalogue';
import { ANSWER_XP, JOURNAL_XP } from '@wellbeing/rules/xp';
import Grid from '../../../components/Grid';
import GridTile from '../../../components/GridTile';
import Heading from '../../../components/Heading';
import { BookOpen } from '../../../components/icons';
import { iconOf } from '../../../data/activityIcons';
import { openType } from '../choices';

const PAGES = {
  mind: {
    title: 'Take a moment',
    subtitle: 'A few quiet minutes count as much as a walk.',
    hints: {
      breathing: `Follow the circle\n${activityType('breathing').xpPerMinute} XP a minute`,
      focus: `One thing at a time\n${activityType('focus').xpPerMinute} XP a minute`,
      'daily-question': `Takes a few seconds\n${ANSWER_XP} XP`,
    },
  },
  spirit: {
    title: 'Notice the good',
    subtitle: 'Only you can read what you write.',
    hints: { journal: `Three good things\n${JOURNAL_XP} XP a day` },
  },
};

export default function InAppChoices({ pillar }) {
  const navigation = useNavigation();
  const { title, subtitle, hints } = PAGES[pillar];
  return (
    <>
      <Heading title={title} subtitle={subtitle} />
      <Grid>
        {Object.keys(hints)
          .map(activityType)
          .map((type, index) => (
            <GridTile
              key={type.id}
              icon={iconOf(type)}
              tone={pillar}
              filled={index === 0}
              title={type.name}
              hint={hints[type.id]}
              onPress={() => openType(navigation, type.id)}
            />
          ))}
        {pillar === 'spirit' && (
          <GridTile
            icon={BookOpen}
            tone="spirit"
            title="Past entries"
            hint="Read back what you wrote"
            onPress={() => navigation.navigate('Journal')}
          />
        )}
      </Grid>
    </>
  );
}
