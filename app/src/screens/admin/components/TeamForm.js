// Adds, renames or deletes a team.
import { teamProblems } from '@wellbeing/rules/people';
import Button from '../../../components/Button';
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
  const remove = () => form.send({ method: 'DELETE', path: `/teams/${team.id}` }, 'Team deleted');

  return (
    <FormDialog title={team.id ? 'Edit the team' : 'Add a team'} form={form}>
      <TextField autoFocus label="Team name" {...form.text('name')} />
      {team.people === 0 && (
        <Button
          small
          variant="destructive"
          title="Delete this empty team"
          disabled={form.busy}
          onPress={remove}
        />
      )}
    </FormDialog>
  );
}
