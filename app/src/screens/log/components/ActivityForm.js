// The activity form. Of a GPS or health record, only the type and the buddy switch can change.
import { activityType } from '@wellbeing/rules/catalogue';
import { StyleSheet } from 'react-native';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Notice from '../../../components/Notice';
import Screen from '../../../components/Screen';
import Text from '../../../components/Text';
import { space } from '../../../theme';
import { useEntryForm } from '../useEntryForm';
import AlreadyRecorded from './AlreadyRecorded';
import BuddySwitch from './BuddySwitch';
import DayChooser from './DayChooser';
import DistanceField from './DistanceField';
import DurationField from './DurationField';
import FavouriteStar from './FavouriteStar';
import GpsRow from './GpsRow';
import TypeChooser from './TypeChooser';
import XpPreview from './XpPreview';

export default function ActivityForm({ initial, saved, replaces }) {
  const form = useEntryForm({ initial, saved, replaces });
  const { fields, change, errors } = form;
  const type = activityType(fields.typeId);

  const footer = (
    <>
      {form.failure && <Notice tone="danger" title="Not saved" message={form.failure} />}
      {Object.keys(errors).length > 0 ? (
        <Text tone="danger">Check what is marked above.</Text>
      ) : (
        <XpPreview gain={form.gain} />
      )}
      <Button title={saved ? 'Save changes' : 'Save'} busy={form.busy} onPress={form.submit} />
    </>
  );

  return (
    <Screen
      title={saved ? 'Edit activity' : 'Log activity'}
      action={<FavouriteStar inHeader type={type} />}
      footer={footer}
    >
      <TypeChooser type={type} onChange={change('typeId')} />
      {initial.source === 'manual' ? (
        <Card style={styles.fields}>
          <DurationField form={form} />
          {type.distance && <DistanceField form={form} />}
          <DayChooser value={fields.day} error={errors.startedAt} onChange={change('day')} />
        </Card>
      ) : (
        <Notice message="Its time and distance were measured, so they stay as recorded." />
      )}
      {!saved && <AlreadyRecorded typeId={type.id} day={fields.day} />}
      <BuddySwitch value={fields.buddy} onChange={change('buddy')} />
      {type.gps && !saved && !replaces && (
        <Card flush>
          <GpsRow typeId={type.id} />
        </Card>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.lg, padding: space.lg },
});
