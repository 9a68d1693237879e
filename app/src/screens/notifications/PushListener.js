// Registers the device for notifications, and shows those that the person wants.
import { useEffect, useState } from 'react';
import { useOnline } from '../../hooks/useOnline';
import { navigate } from '../../navigation/navigationRef';
import { pushGateway } from '../../services/push';
import { confirm } from '../../stores/dialog';
import { useSession } from '../../stores/session';
import { readMuted } from './muted';
import { TOPICS } from './topics';

async function show({ topic, title, body }) {
  const muted = await readMuted().catch(() => []);
  if (!Object.hasOwn(TOPICS, topic) || muted.includes(topic)) return;
  if (await confirm({ title, message: body, confirmLabel: 'Open', cancelLabel: 'Not now' })) {
    navigate(...TOPICS[topic].opens);
  }
}

export default function PushListener() {
  const userId = useSession((session) => session.userId);
  const online = useOnline();
  const [isRegistered, setIsRegistered] = useState(false);

  useEffect(() => {
    if (!userId || !online || isRegistered) return;
    pushGateway.register(userId).then(
      () => setIsRegistered(true),
      // The app goes on without notifications until it next starts or reconnects.
      () => {},
    );
  }, [userId, online, isRegistered]);

  useEffect(() => pushGateway.onMessage(show), []);

  return null;
}
