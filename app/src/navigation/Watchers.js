// What runs unseen for as long as someone is signed in.
import LiveUpdates from '../screens/challenges/components/LiveUpdates';
import HealthWatcher from '../screens/health/components/HealthWatcher';
import PushListener from '../screens/notifications/PushListener';

export default function Watchers() {
  return (
    <>
      <LiveUpdates />
      <HealthWatcher />
      <PushListener />
    </>
  );
}
