// Adds or edits one person.
import { personProblems } from '@wellbeing/rules/people';
import { ROLES } from '@wellbeing/rules/roles';
import Field from '../../../components/Field';
import SegmentedControl from '../../../components/SegmentedControl';
import TextField from '../../../components/TextField';
import { saveTo, useRecordForm } from '../hooks/useRecordForm';
import { STAFF_PATHS } from '../staffPaths';
import AccountActions from './AccountActions';
import FormDialog from './FormDialog';
import SearchPicker from './SearchPicker';

export const ROLE_NAMES = { employee: 'Employee', manager: 'Manager', admin: 'Admin' };
const ROLE_OPTIONS = ROLES.map((value) => ({ value, label: ROLE_NAMES[value] }));
const ROLE_HINTS = {
  employee: 'Logs activity, joins challenges and redeems rewards.',
  manager: 'Also sees team engagement, and runs team challenges and Thrive sessions.',
  admin: 'Also uses this console.',
};

const choiceOf = (id, name) => (id ? { id, name } : null);

export default function PersonForm({ person, onClose }) {
  const form = useRecordForm({
    initial: {
      displayName: person.displayName ?? '',
      email: person.email ?? '',
      role: person.role ?? 'employee',
      teamId: choiceOf(person.teamId, person.teamName),
      managerId: choiceOf(person.managerId, person.managerName),
    },
    toWrite: ({ teamId, managerId, ...details }) => ({
      ...saveTo('/users', person),
      body: { ...details, teamId: teamId?.id ?? null, managerId: managerId?.id ?? null },
    }),
    problemsOf: personProblems,
    refresh: STAFF_PATHS,
    savedMessage: person.id ? 'Changes saved' : 'Added. Invite them when you are ready.',
    onClose,
  });
  const role = form.choice('role');

  return (
    <FormDialog title={person.displayName ?? 'Add a person'} form={form}>
      <TextField label="Name" autoFocus={!person.id} autoComplete="off" {...form.text('displayName')} />
      <TextField
        label="Work email"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        readOnly={person.hasSignedIn}
        hint={person.hasSignedIn ? "It can't change now that they have signed in." : undefined}
        {...form.text('email')}
      />
      <Field label="Role" error={role.error} hint={ROLE_HINTS[role.value]}>
        <SegmentedControl label="Role" options={ROLE_OPTIONS} value={role.value} onChange={role.onChange} />
      </Field>
      <SearchPicker
        label="Team"
        path="/teams"
        searchLabel="Search teams"
        noneLabel="No team"
        {...form.choice('teamId')}
      />
      <SearchPicker
        label="Manager"
        path="/users"
        searchLabel="Search people"
        noneLabel="No manager"
        {...form.choice('managerId')}
      />
      {person.id && !form.isDirty && <AccountActions person={person} form={form} />}
    </FormDialog>
  );
}
