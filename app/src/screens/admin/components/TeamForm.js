// Adds or renames a team.
import { teamProblems } from '@wellbeing/rules/people';
import TextField from '../../../components/TextField';
import { saveTo, useRecordForm } from '../hooks/useRecordForm';
import { STAFF_PATHS } from '../staffPaths';
import FormDialog from './FormDialog';

export default function TeamForm({ team, onClose }) {
  const form = useRecordForm({
    initial: { name: team.name ?? '' },
    toWrite: (body) => ({ ...saveTo('/teams', team), body }),
    problemsOf: teamProblems,
    refresh: STAFF_PATHS,
    savedMessage: 'Team saved',
    onClose,
  });
  return (
    <FormDialog title={team.id ? 'Rename the team' : 'Add a team'} form={form}>
      <TextField autoFocus label="Team name" {...form.text('name')} />
    </FormDialog>
  );
}
