// The company's goal for each month.
import { useState } from 'react';
import Button from '../../../components/Button';
import { Plus, Target } from '../../../components/icons';
import { formatMonth, formatNumber } from '../../../data/format';
import GoalForm, { METRIC_NAMES } from '../components/GoalForm';
import PagedRecords from '../components/PagedRecords';
import SectionHeading from '../components/SectionHeading';
import { useAdminData, useAdminList } from '../hooks/useAdminData';

const COLUMNS = [
  { title: 'Month', cell: (goal) => formatMonth(goal.month) },
  {
    title: 'Target',
    flex: 2,
    cell: (goal) => `${formatNumber(goal.target)} ${METRIC_NAMES[goal.metric].toLowerCase()}`,
  },
];
const EMPTY = {
  icon: Target,
  title: 'No goal yet',
  message: 'Set one, and everyone sees it on Home with their own share.',
};

export default function Goals({ title }) {
  const list = useAdminList('/goals');
  const organisation = useAdminData('/organisation').data;
  const [editing, setEditing] = useState(null);
  return (
    <>
      <SectionHeading title={title} about="One target a month that the whole company works toward.">
        <Button
          small
          icon={Plus}
          title="Set a goal"
          disabled={!organisation || !list.data}
          onPress={() => setEditing({})}
        />
      </SectionHeading>
      <PagedRecords label={title} list={list} columns={COLUMNS} empty={EMPTY} onOpen={setEditing} />
      {editing && organisation && (
        <GoalForm
          goal={editing}
          goals={list.items}
          organisation={organisation}
          onClose={() => setEditing(null)}
        />
      )}
    </>
  );
}
