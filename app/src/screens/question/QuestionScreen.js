// Today's question with its optional comment. `replaces` names a refused answer whose comment is carried over.
import { LIMITS } from '@wellbeing/rules/limits';
import { answerProblems } from '@wellbeing/rules/questions';
import { useState } from 'react';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import Field from '../../components/Field';
import Heading from '../../components/Heading';
import { CloudOff, Lock } from '../../components/icons';
import Loading from '../../components/Loading';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import TextField from '../../components/TextField';
import useLeaveGuard from '../../hooks/useLeaveGuard';
import { useQueueResult } from '../../hooks/useQueueResult';
import { saveAnswer } from '../../services/answers';
import { toast } from '../../stores/toast';
import AnswerChoices from './components/AnswerChoices';
import { useDailyQuestion } from './useDailyQuestion';

const TITLE = "Today's question";
const PRIVACY = `Only you see your answer and comment. Managers see averages of ${LIMITS.smallestGroup} or more people.`;

export default function QuestionScreen({ navigation, route }) {
  const { home, question, answer } = useDailyQuestion();
  const replaces = route.params?.replaces;
  const refused = useQueueResult(replaces);
  // A choice is tied to its question, which changes at midnight; a typed comment stays.
  const [choice, setChoice] = useState(null);
  const [typed, setTyped] = useState(null);
  const [problems, setProblems] = useState({});
  const [isSaving, setSaving] = useState(false);

  const picked = choice && choice.questionId === question?.id ? choice.value : undefined;
  const value = picked ?? answer?.value;
  const savedComment = refused?.body.comment || answer?.comment || '';
  const comment = typed ?? savedComment;
  const allowLeaving = useLeaveGuard(comment !== savedComment || value !== answer?.value);

  async function save() {
    const found = value ? answerProblems(question, { value, comment }) : { value: 'Choose an answer first.' };
    setProblems(found);
    if (Object.keys(found).length > 0) return;
    setSaving(true);
    try {
      const key = await saveAnswer(
        question,
        { value, comment: comment.trim() },
        { isFirst: !answer, replaces },
      );
      allowLeaving();
      if (!answer) return navigation.replace('Summary', { key });
      toast('Answer saved');
      navigation.goBack();
    } catch (error) {
      setSaving(false);
      setProblems({ saving: error.message });
    }
  }

  if (!question) {
    return (
      <Screen variant="flow" close title={TITLE}>
        {home.isFetching ? (
          <Loading />
        ) : (
          <EmptyState
            icon={CloudOff}
            title="It hasn't arrived yet"
            message="It will appear as soon as the server can be reached."
            action={{ title: 'Try again', onPress: () => home.refetch() }}
          />
        )}
      </Screen>
    );
  }

  const footer = (
    <>
      {problems.saving && <Notice tone="danger" message={problems.saving} />}
      <Button variant="flow" title="Save answer" busy={isSaving} onPress={save} />
    </>
  );
  return (
    <Screen variant="flow" close title={TITLE} footer={footer}>
      <Heading
        variant="title"
        align="center"
        title={question.text}
        subtitle="You can change your answer until midnight."
      />
      <Card>
        <Field error={value ? undefined : problems.value}>
          <AnswerChoices
            question={question}
            value={value}
            onChange={(chosen) => setChoice({ questionId: question.id, value: chosen })}
          />
        </Field>
        <TextField
          multiline
          label="Comment (optional)"
          placeholder="Anything behind your answer?"
          limit={LIMITS.commentCharacters}
          value={comment}
          error={problems.comment}
          onChangeText={setTyped}
        />
      </Card>
      <Notice icon={Lock} message={PRIVACY} />
    </Screen>
  );
}
