// Everyone in the organisation: search, add, edit and invite.
import { useState } from 'react';
import Button from '../../../components/Button';
import ChipRow from '../../../components/ChipRow';
import { Plus, Search } from '../../../components/icons';
import SearchField from '../../../components/SearchField';
import Text from '../../../components/Text';
import { plural } from '../../../data/format';
import Invitations from '../components/Invitations';
import PagedRecords from '../components/PagedRecords';
import PersonForm, { ROLE_NAMES } from '../components/PersonForm';
import SectionHeading from '../components/SectionHeading';
import { useSearchedList } from '../hooks/useAdminData';
import { Upload } from '../icons';

const STATUS_NAMES = {
  uninvited: 'Not invited',
  invited: 'Invited',
  signedIn: 'Signed in',
  deactivated: 'Deactivated',
};
const FILTERS = [
  { value: null, label: 'Everyone' },
  ...Object.entries(STATUS_NAMES).map(([value, label]) => ({ value, label })),
];
const COLUMNS = [
  { title: 'Name', flex: 3, cell: (person) => person.displayName, detail: (person) => person.email },
  { title: 'Team', flex: 1.6, cell: (person) => person.teamName },
  { title: 'Role', cell: (person) => ROLE_NAMES[person.role] },
  { title: 'Status', cell: (person) => STATUS_NAMES[person.status] },
];

export default function People({ title, open }) {
  const [status, setStatus] = useState(null);
  const [editing, setEditing] = useState(null);
  const { list, search, setSearch } = useSearchedList('/users', status && { status });
  const total = list.data?.pages[0].total;

  return (
    <>
      <SectionHeading title={title} about="Everyone who can sign in, with their team, role and manager.">
        <Button small icon={Plus} title="Add a person" onPress={() => setEditing({})} />
        <Button small variant="secondary" icon={Upload} title="Import" onPress={() => open('import')} />
      </SectionHeading>
      <Invitations />
      <SearchField
        label="Search people"
        placeholder="Name, email or team"
        value={search}
        onChangeText={setSearch}
      />
      <ChipRow label="Status" options={FILTERS} value={status} onChange={setStatus} />
      {total > 0 && <Text role="status">{plural(total, 'person', 'people')}</Text>}
      <PagedRecords
        label={title}
        list={list}
        columns={COLUMNS}
        empty={{ icon: Search, title: 'Nobody matches', message: 'Try another search or status.' }}
        onOpen={setEditing}
      />
      {editing && <PersonForm person={editing} onClose={() => setEditing(null)} />}
    </>
  );
}
