// Writes one day's question.
import { QUESTION_CHARACTERS, questionProblems } from '@wellbeing/rules/questions';
import Button from '../../../components/Button';
import Field from '../../../components/Field';
import SegmentedControl from '../../../components/SegmentedControl';
import TextField from '../../../components/TextField';
import { formatDate } from '../../../data/format';
import { useRecordForm } from '../hooks/useRecordForm';
import FormDialog from './FormDialog';

export const KIND_NAMES = { scale: '1 to 5', choice: 'Choices' };
const KIND_OPTIONS = Object.entries(KIND_NAMES).map(([value, label]) => ({ value, label }));
const KIND_HINTS = {
  scale: 'Word it so that 5 is good, because team averages mix all such questions.',
  choice: 'Answers to these are never shown to managers or admins.',
};

const linesOf = (text) =>
  text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);

export default function QuestionForm({ question, onClose }) {
  const form = useRecordForm({
    initial: { text: question.text, kind: question.kind, options: question.options.join('\n') },
    toWrite: ({ text, kind, options }) => ({
      method: 'POST',
      path: '/questions',
      body: { date: question.date, text, kind, options: kind === 'choice' ? linesOf(options) : [] },
    }),
    problemsOf: questionProblems,
    refresh: ['/questions', '/home'],
    savedMessage: 'Question saved',
    onClose,
  });
  const kind = form.choice('kind');
  const remove = () => form.send({ method: 'DELETE', path: `/questions/${question.id}` }, 'Question removed');

  return (
    <FormDialog title={formatDate(question.date, 'EEEE d MMMM')} form={form}>
      <TextField
        autoFocus
        selectTextOnFocus
        multiline
        label="Question"
        limit={QUESTION_CHARACTERS}
        {...form.text('text')}
      />
      <Field label="Answer" hint={KIND_HINTS[kind.value]}>
        <SegmentedControl label="Answer" options={KIND_OPTIONS} value={kind.value} onChange={kind.onChange} />
      </Field>
      {kind.value === 'choice' && (
        <TextField multiline label="Choices, one a line" {...form.text('options')} />
      )}
      {!question.builtIn && !form.isDirty && (
        <Button
          small
          variant="destructive"
          title="Use the built-in question"
          disabled={form.busy}
          onPress={remove}
        />
      )}
    </FormDialog>
  );
}
