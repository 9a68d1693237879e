// A labelled time of day, as HH:mm, chosen with the platform's picker.
import Field from './Field';
import { Clock } from './icons';
import InputBox from './InputBox';
import PickerInput from './PickerInput';

export default function TimeField({ error, hint, style, ...props }) {
  return (
    <Field label={props.label} error={error} hint={hint} style={style}>
      <InputBox icon={Clock} invalid={Boolean(error)}>
        <PickerInput mode="time" {...props} />
      </InputBox>
    </Field>
  );
}
