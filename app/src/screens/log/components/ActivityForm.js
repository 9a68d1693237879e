// The activity form. Of a GPS or health record, only the type and the buddy switch can change.
import { activityType } from '@wellbeing/rules/catalogue';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Notice from '../../../components/Notice';
import Screen from '../../../components/Screen';
import { useEntryForm } from '../useEntryForm';
import BuddySwitch from './BuddySwitch';
import DayChooser from './DayChooser';
import DistanceField from './DistanceField';
import DurationField from './DurationField';
import GpsPrompt from './GpsPrompt';
import TypeChooser from './TypeChooser';
import XpPreview from './XpPreview';

export default function ActivityForm({ initial, saved, replaces }) {
  const form = useEntryForm({ initial, saved, replaces });
  const { fields, change, errors } = form;
  const type = activityType(fields.typeId);

  const footer = (
    <>
      {form.failure && <Notice tone="danger" title="Not saved" message={form.failure} />}
      <XpPreview gain={form.gain} />
      <Button title={saved ? 'Save changes' : 'Save'} busy={form.busy} onPress={form.submit} />
    </>
  );

  return (
    <Screen title={saved ? 'Edit activity' : 'Log activity'} footer={footer}>
      <TypeChooser type={type} onChange={change('typeId')} />
      {initial.source === 'manual' ? (
        <Card>
          <DurationField form={form} />
          {type.distance && <DistanceField form={form} />}
          <DayChooser value={fields.day} error={errors.startedAt} onChange={change('day')} />
        </Card>
      ) : (
        <Notice message="Its time and distance were measured, so they stay as recorded." />
      )}
      <BuddySwitch value={fields.buddy} onChange={change('buddy')} />
      {type.gps && !saved && !replaces && <GpsPrompt typeId={type.id} />}
    </Screen>
  );
}
