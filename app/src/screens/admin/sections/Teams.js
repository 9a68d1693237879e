// The organisation's teams.
import { useState } from 'react';
import Button from '../../../components/Button';
import { Plus, Users } from '../../../components/icons';
import SearchField from '../../../components/SearchField';
import { plural } from '../../../data/format';
import PagedRecords from '../components/PagedRecords';
import SectionHeading from '../components/SectionHeading';
import TeamForm from '../components/TeamForm';
import { useSearchedList } from '../hooks/useAdminData';

const COLUMNS = [
  { title: 'Team', flex: 4, cell: (team) => team.name },
  { title: 'Size', flex: 2, cell: (team) => plural(team.people, 'person', 'people') },
];
const NO_TEAMS = {
  icon: Users,
  title: 'No teams yet',
  message: 'Add one here, or import a staff file with a Team column.',
};
const NO_MATCH = { icon: Users, title: 'No team matches', message: 'Try another search.' };

export default function Teams({ title }) {
  const [editing, setEditing] = useState(null);
  const { list, search, setSearch } = useSearchedList('/teams');
  return (
    <>
      <SectionHeading title={title} about="To move someone to another team, open them under People.">
        <Button small icon={Plus} title="Add a team" onPress={() => setEditing({})} />
      </SectionHeading>
      <SearchField label="Search teams" value={search} onChangeText={setSearch} />
      <PagedRecords
        label={title}
        list={list}
        columns={COLUMNS}
        empty={search ? NO_MATCH : NO_TEAMS}
        onOpen={setEditing}
      />
      {editing && <TeamForm team={editing} onClose={() => setEditing(null)} />}
    </>
  );
}
