// How the sign-in is found at launch: from the browser, or in the console's web view, from the phone.
import { askPhoneForTicket, isInPhoneApp, tellPhone } from '../services/phoneHost.web';
import { restoreSession, signInWithTicket } from './session';

// Android keeps a web view's storage, and a sign-in left there may be someone else's, so it is never used.
export async function launchSession() {
  if (!isInPhoneApp()) return restoreSession();
  try {
    await signInWithTicket(await askPhoneForTicket());
  } catch (error) {
    tellPhone({ type: 'failed', text: error.message });
  }
}
