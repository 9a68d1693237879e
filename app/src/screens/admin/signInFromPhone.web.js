// Signs the web view in as whoever holds the phone, and opens the console. False outside the web view.
import { askPhoneForTicket, isInPhoneApp, tellPhone } from '../../services/phoneHost.web';
import { signInWithTicket } from '../../stores/session';

let signingIn = null;

// Android keeps a web view's storage, so a sign-in found there may be someone else's and is always replaced.
export function signInFromPhone() {
  if (!isInPhoneApp()) return false;
  signingIn ??= askPhoneForTicket()
    .then(signInWithTicket)
    .then(
      () => window.location.replace('/app/admin'),
      (error) => tellPhone({ type: 'failed', text: error.message }),
    );
  return true;
}
