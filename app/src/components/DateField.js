// A labelled day, as YYYY-MM-DD, chosen with the platform's picker.
import Field from './Field';
import InputBox from './InputBox';
import PickerInput from './PickerInput';

export default function DateField({ error, hint, style, ...props }) {
  return (
    <Field label={props.label} error={error} hint={hint} style={style}>
      <InputBox invalid={Boolean(error)}>
        <PickerInput mode="date" {...props} />
      </InputBox>
    </Field>
  );
}
