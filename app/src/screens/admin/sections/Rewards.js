// The rewards that people can spend points on.
import { useState } from 'react';
import Button from '../../../components/Button';
import { Gift, Plus } from '../../../components/icons';
import { formatNumber, plural } from '../../../data/format';
import PagedRecords from '../components/PagedRecords';
import RewardForm from '../components/RewardForm';
import SectionHeading from '../components/SectionHeading';
import { useAdminList } from '../hooks/useAdminData';

const COLUMNS = [
  { title: 'Reward', flex: 3, cell: (reward) => reward.title },
  { title: 'Cost', cell: (reward) => plural(reward.cost, 'point') },
  { title: 'Stock', cell: ({ stock }) => (stock === null ? 'Unlimited' : `${formatNumber(stock)} left`) },
  { title: 'Status', cell: (reward) => (reward.active ? 'On offer' : 'Hidden') },
];
const EMPTY = {
  icon: Gift,
  title: 'No rewards yet',
  message: 'A coffee voucher or a half day off is a good start.',
};

export default function Rewards({ title }) {
  const list = useAdminList('/rewards?all=true');
  const [editing, setEditing] = useState(null);
  return (
    <>
      <SectionHeading title={title} about="What people can spend their points on.">
        <Button small icon={Plus} title="Add a reward" onPress={() => setEditing({})} />
      </SectionHeading>
      <PagedRecords label={title} list={list} columns={COLUMNS} empty={EMPTY} onOpen={setEditing} />
      {editing && <RewardForm reward={editing} onClose={() => setEditing(null)} />}
    </>
  );
}
