// Sets the company goal for a month.
import { monthAfter, monthOf } from '@wellbeing/rules/days';
import { goalProblems } from '@wellbeing/rules/rewards';
import Button from '../../../components/Button';
import ChipRow from '../../../components/ChipRow';
import Field from '../../../components/Field';
import SegmentedControl from '../../../components/SegmentedControl';
import TextField from '../../../components/TextField';
import { formatMonth, formatNumber, plural } from '../../../data/format';
import { useRecordForm, wholeNumberIn } from '../hooks/useRecordForm';
import FormDialog from './FormDialog';

export const METRIC_NAMES = { activeMinutes: 'Active minutes', activities: 'Activities' };
const METRIC_OPTIONS = Object.entries(METRIC_NAMES).map(([value, label]) => ({ value, label }));
const METRIC_HINTS = {
  activeMinutes: 'Minutes of Body activity.',
  activities: 'Everything logged, apart from answers to the daily question.',
};
const MONTHS_OFFERED = 2;

function shareHint(target, people) {
  if (!(target > 0)) return `For all ${plural(people, 'person', 'people')} together.`;
  return `About ${formatNumber(Math.ceil(target / people))} each for ${plural(people, 'person', 'people')}.`;
}

function monthsWithoutGoal(from, goals) {
  const free = [];
  for (let month = from; free.length < MONTHS_OFFERED; month = monthAfter(month)) {
    if (!goals.some((goal) => goal.month === month)) free.push(month);
  }
  return free;
}

export default function GoalForm({ goal, goals, organisation, onClose }) {
  const comingMonths = monthsWithoutGoal(monthOf(organisation.today), goals);
  const form = useRecordForm({
    initial: {
      month: goal.month ?? comingMonths[0],
      metric: goal.metric ?? 'activeMinutes',
      target: String(goal.target ?? ''),
    },
    toWrite: ({ month, metric, target }) => ({
      method: 'PUT',
      path: `/goals/${month}`,
      body: { metric, target: wholeNumberIn(target) },
    }),
    problemsOf: goalProblems,
    refresh: ['/goal', '/home'],
    savedMessage: 'Goal saved',
    onClose,
  });
  const [month, metric, target] = [form.choice('month'), form.choice('metric'), form.text('target')];
  const remove = () => form.send({ method: 'DELETE', path: `/goals/${goal.month}` }, 'Goal removed');

  return (
    <FormDialog title={goal.month ? `Goal for ${formatMonth(goal.month)}` : 'Set a goal'} form={form}>
      {!goal.month && (
        <Field label="Month" error={month.error}>
          <ChipRow
            label="Month"
            options={comingMonths.map((value) => ({ value, label: formatMonth(value) }))}
            value={month.value}
            onChange={month.onChange}
          />
        </Field>
      )}
      <Field label="What counts" hint={METRIC_HINTS[metric.value]}>
        <SegmentedControl
          label="What counts"
          options={METRIC_OPTIONS}
          value={metric.value}
          onChange={metric.onChange}
        />
      </Field>
      <TextField
        autoFocus
        label="Target"
        inputMode="numeric"
        hint={shareHint(wholeNumberIn(target.value), organisation.counts.people)}
        {...target}
      />
      {goal.month && !form.isDirty && (
        <Button small variant="destructive" title="Remove this goal" disabled={form.busy} onPress={remove} />
      )}
    </FormDialog>
  );
}
