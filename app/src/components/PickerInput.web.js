// The browser's own date or time input. Its value is empty while the entry is incomplete.
import { sizes, typography } from '../theme';

export default function PickerInput({ mode, label, value, onChange, min, max }) {
  return (
    <input
      type={mode}
      aria-label={label}
      value={value ?? ''}
      min={min}
      max={max}
      onChange={(event) => onChange(event.target.value)}
      style={style}
    />
  );
}

const style = {
  ...typography.reading,
  lineHeight: 'normal',
  flex: 1,
  minWidth: 0,
  minHeight: sizes.target,
  padding: 0,
  border: 0,
  background: 'none',
};
