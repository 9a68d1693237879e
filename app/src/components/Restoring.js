// Stands in while an unfinished session is read from the device, and offers `retry` when that failed.
import EmptyState from './EmptyState';
import { CircleAlert } from './icons';
import Loading from './Loading';

export default function Restoring({ retry }) {
  if (!retry) return <Loading />;
  return (
    <EmptyState
      icon={CircleAlert}
      title="Couldn't read this device's storage"
      message="Anything that you left unfinished is still there."
      action={{ title: 'Try again', onPress: retry }}
    />
  );
}
