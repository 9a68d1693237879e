// The header button that explains how ranks are decided.
import { RANKING_RULES } from '@wellbeing/rules/challenges/ranking';
import { PROVISIONAL_HOURS } from '@wellbeing/rules/challenges/schedule';
import { useState } from 'react';
import { View } from 'react-native';
import Dialog from '../../../components/Dialog';
import IconButton from '../../../components/IconButton';
import { Info } from '../../../components/icons';
import Text from '../../../components/Text';
import { colors } from '../../../theme';

const TITLE = 'How ranks work';
const TOPICS = {
  People: RANKING_RULES.individual,
  Teams: RANKING_RULES.team,
  'After the last day': `Results stay provisional for ${PROVISIONAL_HOURS} hours, in case a watch or phone has yet to sync. After that they are fixed.`,
};

export default function RankingRules() {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Info}
        label={TITLE}
        color={colors.white}
        background={colors.whiteVeil}
        onPress={() => setOpen(true)}
      />
      <Dialog visible={isOpen} title={TITLE} onClose={() => setOpen(false)}>
        {Object.entries(TOPICS).map(([topic, rule]) => (
          <View key={topic}>
            <Text variant="label">{topic}</Text>
            <Text>{rule}</Text>
          </View>
        ))}
      </Dialog>
    </>
  );
}
