// A focus timer. Leaving the screen leaves it running; Home leads back to it.
import Restoring from '../../components/Restoring';
import Screen from '../../components/Screen';
import { useFinish } from '../../hooks/useFinish';
import { useRestored } from '../../hooks/useRestored';
import { restoreFocus, setFocus, useFocusStore } from '../../stores/focus';
import { toast } from '../../stores/toast';
import FocusSession from './components/FocusSession';
import PracticeSetup from './components/PracticeSetup';
import { saveCountdown, startCountdown } from './countdown';

const change = (session) =>
  setFocus(session).catch(() =>
    toast("This device couldn't save that. Free some space and try again.", { tone: 'danger' }),
  );

export default function FocusScreen() {
  const { isReady, retry, session } = useRestored(useFocusStore, restoreFocus);
  const saving = useFinish(async () => {
    const key = await saveCountdown(session);
    await setFocus(null);
    return key;
  });

  if (session) return <FocusSession session={session} saving={saving} onChange={change} />;
  if (isReady && !saving.isSaving) {
    return (
      <PracticeSetup
        typeId="focus"
        title="One thing at a time"
        description="Pick a task, put the rest aside, and stay with it until the timer ends."
        usualMinutes={[15, 25, 50]}
        step={5}
        onStart={(minutes) => change(startCountdown('focus', minutes))}
      />
    );
  }
  return (
    <Screen variant="flow" title="Focus">
      <Restoring retry={retry} />
    </Screen>
  );
}
