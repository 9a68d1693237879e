// Adds or edits a reward.
import { rewardProblems } from '@wellbeing/rules/rewards';
import Card from '../../../components/Card';
import SwitchRow from '../../../components/SwitchRow';
import TextField from '../../../components/TextField';
import { plural } from '../../../data/format';
import { useAdminData } from '../hooks/useAdminData';
import { saveTo, useRecordForm, wholeNumberIn } from '../hooks/useRecordForm';
import FormDialog from './FormDialog';

// Five 30-minute walks.
const XP_IN_A_WEEK = 300;

export default function RewardForm({ reward, onClose }) {
  const pointsPerXp = useAdminData('/organisation').data?.pointsPerXp;

  function toWrite({ title, cost, stock, active }) {
    const body = {
      title,
      active,
      cost: wholeNumberIn(cost),
      stock: stock.trim() ? wholeNumberIn(stock) : null,
    };
    // Sending an untouched stock would put back whatever was redeemed while the form was open.
    if (body.stock === reward.stock) delete body.stock;
    return { ...saveTo('/rewards', reward), body };
  }

  const form = useRecordForm({
    initial: {
      title: reward.title ?? '',
      cost: String(reward.cost ?? ''),
      stock: String(reward.stock ?? ''),
      active: reward.active ?? true,
    },
    toWrite,
    problemsOf: rewardProblems,
    refresh: ['/rewards'],
    savedMessage: 'Reward saved',
    onClose,
  });
  const active = form.choice('active');

  return (
    <FormDialog title={reward.id ? 'Edit the reward' : 'Add a reward'} form={form}>
      <TextField autoFocus label="Title" {...form.text('title')} />
      <TextField
        label="Cost in points"
        inputMode="numeric"
        hint={
          pointsPerXp &&
          `Five 30-minute walks earn ${plural(Math.floor(XP_IN_A_WEEK / pointsPerXp), 'point')}.`
        }
        {...form.text('cost')}
      />
      <TextField
        label="Stock"
        inputMode="numeric"
        hint="Leave it empty for no limit."
        {...form.text('stock')}
      />
      <Card flush>
        <SwitchRow
          title="On offer"
          hint="Turn off to hide it from everyone."
          value={active.value}
          onChange={active.onChange}
        />
      </Card>
    </FormDialog>
  );
}
