// Today's question on Home, where one tap answers it.
import { useNavigation } from '@react-navigation/native';
import { ANSWER_XP } from '@wellbeing/rules/xp';
import { View } from 'react-native';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import { Check, Clock } from '../../../components/icons';
import Pill from '../../../components/Pill';
import Text from '../../../components/Text';
import { saveAnswer } from '../../../services/answers';
import { toast } from '../../../stores/toast';
import { layout } from '../../../theme';
import { useDailyQuestion } from '../useDailyQuestion';
import AnswerChoices from './AnswerChoices';

function statusOf(answer, isPending) {
  if (!answer) return { label: `+${ANSWER_XP} XP`, tone: 'mind' };
  if (isPending) return { label: 'Pending', tone: 'warning', icon: Clock };
  return { label: 'Answered', tone: 'success', icon: Check };
}

export default function QuestionCard() {
  const navigation = useNavigation();
  const { question, answer, isPending } = useDailyQuestion();

  function choose(value) {
    if (value === answer?.value) return;
    saveAnswer(question, { value, comment: answer?.comment }, { isFirst: !answer }).catch((error) =>
      toast(error.message, { tone: 'danger' }),
    );
  }

  return (
    <Card>
      <View style={layout.row}>
        <Text variant="label" tone="mind" style={layout.grow}>
          {"Today's question"}
        </Text>
        {question && <Pill {...statusOf(answer, isPending)} />}
      </View>
      {question ? (
        <>
          <Text variant="section">{question.text}</Text>
          <AnswerChoices question={question} value={answer?.value} onChange={choose} />
        </>
      ) : (
        <Text>It will appear as soon as the server can be reached.</Text>
      )}
      {answer && (
        <View style={layout.row}>
          <Text variant="caption" style={layout.grow}>
            Only you see your answer. Change it until midnight.
          </Text>
          <Button
            small
            variant="plain"
            title={answer.comment ? 'Edit comment' : 'Add a comment'}
            onPress={() => navigation.navigate('Question')}
          />
        </View>
      )}
      {question && !answer && <Text variant="caption">Only you see your answer.</Text>}
    </Card>
  );
}
