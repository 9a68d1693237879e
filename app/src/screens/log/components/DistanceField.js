// The form's optional distance, with the pace that it gives.
import { Ruler } from '../../../components/icons';
import TextField from '../../../components/TextField';
import { joinFacts, paceOf } from '../../../data/activityText';
import { formatDistance } from '../../../data/format';
import { useUnits } from '../../../hooks/useUnits';

export default function DistanceField({ form }) {
  const units = useUnits();
  const pace = form.isValid('distanceM') && paceOf(form.activity, units);
  const namesItsUnit = /[a-z]/i.test(form.fields.distance);
  return (
    <TextField
      label="Distance (optional)"
      icon={Ruler}
      suffix={namesItsUnit ? undefined : units}
      inputMode="decimal"
      selectTextOnFocus
      value={form.fields.distance}
      hint={pace && joinFacts(formatDistance(form.activity.distanceM, units), pace.text)}
      error={form.errors.distanceM}
      onChangeText={form.change('distance')}
    />
  );
}
