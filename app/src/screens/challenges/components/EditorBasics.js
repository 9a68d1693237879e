// The editor's fields for what a challenge is called, whom it is for and when it runs.
import { EDITOR_LIMITS } from '@wellbeing/rules/challenges/editor';
import { lengthInDays } from '@wellbeing/rules/challenges/schedule';
import Card from '../../../components/Card';
import DateField from '../../../components/DateField';
import TextField from '../../../components/TextField';
import { formatDate, plural } from '../../../data/format';
import { useMe } from '../../../hooks/useMe';
import SearchPicker from '../../admin/components/SearchPicker';
import { audienceOf } from '../wording';
import FixedField from './FixedField';

const AUDIENCE = 'Who can join';

export default function EditorBasics({ values, problems, change, isLocked }) {
  const choosesTeam = useMe()?.role === 'admin' && !isLocked;
  const days = lengthInDays(values);
  const field = (name, event) => ({
    value: values[name],
    error: problems[name],
    [event]: (value) => change({ [name]: value }),
  });

  return (
    <>
      <Card>
        <TextField label="Title" {...field('title', 'onChangeText')} />
        <TextField
          multiline
          label="Description"
          hint="Optional"
          limit={EDITOR_LIMITS.descriptionCharacters}
          {...field('description', 'onChangeText')}
        />
      </Card>
      <Card>
        {choosesTeam ? (
          <SearchPicker
            label={AUDIENCE}
            noneLabel={audienceOf({})}
            searchLabel="Search teams"
            path="/teams"
            {...field('team', 'onChange')}
            error={problems.teamId}
          />
        ) : (
          <FixedField label={AUDIENCE} value={audienceOf({ teamName: values.team?.name })} />
        )}
        {isLocked ? (
          <FixedField label="First day" value={formatDate(values.startsAt)} />
        ) : (
          <DateField label="First day" {...field('startsAt', 'onChange')} />
        )}
        <DateField
          label="Last day"
          hint={days > 0 && `${plural(days, 'day')} in all`}
          {...field('endsAt', 'onChange')}
        />
      </Card>
    </>
  );
}
