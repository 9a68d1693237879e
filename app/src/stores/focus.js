// The focus session under way, kept on the device because a locked phone may close the app before it ends.
import { create } from 'zustand';
import { personalStorage } from '../services/personalStorage';
import { useSession } from './session';

const NAME = 'focus';

export const useFocusStore = create(() => ({ userId: null, session: null }));

export async function restoreFocus() {
  const { userId } = useSession.getState();
  if (userId === useFocusStore.getState().userId) return;
  useFocusStore.setState({ userId, session: await personalStorage.get(NAME) });
}

export async function setFocus(session) {
  await personalStorage.set(NAME, session);
  useFocusStore.setState({ session });
}
