// Edits the organisation's name and XP per point.
import { settingsProblems } from '@wellbeing/rules/people';
import TextField from '../../../components/TextField';
import { useRecordForm, wholeNumberIn } from '../hooks/useRecordForm';
import FormDialog from './FormDialog';

export default function OrganisationForm({ organisation, onClose }) {
  const form = useRecordForm({
    initial: { name: organisation.name, pointsPerXp: String(organisation.pointsPerXp) },
    toWrite: ({ name, pointsPerXp }) => ({
      method: 'PATCH',
      path: '/organisation',
      body: { name, pointsPerXp: wholeNumberIn(pointsPerXp) },
    }),
    problemsOf: settingsProblems,
    refresh: ['/organisation', '/me', '/home'],
    savedMessage: 'Changes saved',
    onClose,
  });
  return (
    <FormDialog title="Name and points" form={form}>
      <TextField label="Organisation name" {...form.text('name')} />
      <TextField
        label="XP per point"
        inputMode="numeric"
        hint="A lower number pays points faster. Days with activity already logged keep their rate."
        {...form.text('pointsPerXp')}
      />
    </FormDialog>
  );
}
