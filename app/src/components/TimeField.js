// A labelled time of day, as HH:mm, chosen with the platform's picker.
import DateField from './DateField';

export default function TimeField(props) {
  return <DateField mode="time" {...props} />;
}
