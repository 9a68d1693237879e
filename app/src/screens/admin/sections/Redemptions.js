// Requests for rewards, to approve, fulfil or reject.
import { useState } from 'react';
import ChipRow from '../../../components/ChipRow';
import { formatDay, plural } from '../../../data/format';
import PagedRecords from '../components/PagedRecords';
import RedemptionActions from '../components/RedemptionActions';
import SectionHeading from '../components/SectionHeading';
import { useAdminList } from '../hooks/useAdminData';
import { Inbox } from '../icons';

const STATUSES = [
  { value: 'pending', label: 'Pending', empty: 'New requests for rewards arrive here.' },
  { value: 'approved', label: 'Approved', empty: 'Approved rewards wait here until you hand them over.' },
  { value: 'fulfilled', label: 'Fulfilled', empty: 'Rewards that you have handed over are listed here.' },
  { value: 'rejected', label: 'Rejected', empty: 'Requests that you turn down are listed here.' },
];
const COLUMNS = [
  {
    title: 'Reward',
    flex: 1.9,
    cell: (redemption) => redemption.rewardTitle,
    detail: (redemption) => plural(redemption.cost, 'point'),
  },
  {
    title: 'Person',
    flex: 2.6,
    cell: (redemption) => redemption.userName,
    detail: (redemption) => redemption.userEmail,
  },
  { title: 'Asked', flex: 1.1, cell: (redemption) => formatDay(redemption.createdAt) },
];

export default function Redemptions({ title }) {
  const [status, setStatus] = useState('pending');
  const list = useAdminList(`/redemptions?all=true&status=${status}`);
  const isOpen = status === 'pending' || status === 'approved';
  return (
    <>
      <SectionHeading
        title={title}
        about="Approve a request, then mark it fulfilled once the reward is handed over."
      />
      <ChipRow label="Status" options={STATUSES} value={status} onChange={setStatus} />
      <PagedRecords
        label={title}
        list={list}
        columns={COLUMNS}
        empty={{
          icon: Inbox,
          title: `Nothing ${status}`,
          message: STATUSES.find(({ value }) => value === status).empty,
        }}
        actions={isOpen ? (redemption) => <RedemptionActions redemption={redemption} /> : undefined}
      />
    </>
  );
}
