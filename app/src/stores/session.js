// Who is signed in, and the steps of signing in and out.
import { oneAtATime } from '@wellbeing/rules/oneAtATime';
import { create } from 'zustand';
import { HOME } from '../services/cache';
import { wipeSavedCache } from '../services/cache/persistence';
import { api, ApiError, setCaller } from '../services/http';
import { watchOtherTabs } from '../services/otherTabs';
import { openPersonalData } from '../services/personalData';
import { forgetSignIn, readToken, readUserId, saveSignIn, USER_KEY } from '../services/savedSignIn';

const SIGN_OUT_TIMEOUT_MS = 3000;

// `status` is loading, signedOut, awaitingCode or signedIn. `expired` is true after the server ended a sign-in.
export const useSession = create(() => ({ status: 'loading', userId: null, email: null, expired: false }));

const signOutListeners = new Set();
let attempt = null;
let closePersonalData = null;
let stopWatchingTabs = null;

// One change of person at a time, so that two people's data is never open at once.
const inTurn = oneAtATime();

function callerFor(userId, knownToken) {
  let token = knownToken;
  const caller = {
    async getToken() {
      try {
        token ??= await readToken(userId);
      } catch {
        throw new ApiError({ code: 'locked', message: "This device couldn't read your sign-in. Try again." });
      }
      return token;
    },
    onExpired: () =>
      inTurn(async () => {
        const saved = await readToken(userId).catch(() => token);
        // Another tab may have signed the same person in again.
        if (saved && saved !== token) token = saved;
        else if (useSession.getState().userId === userId) await end({ expired: true });
      }),
  };
  return caller;
}

function close(state) {
  useSession.setState({ userId: null, email: null, expired: false, ...state });
  closePersonalData?.();
  closePersonalData = null;
  setCaller(null);
}

async function open(userId, token, home) {
  setCaller(callerFor(userId, token));
  closePersonalData = await openPersonalData(userId, home);
  useSession.setState({ status: 'signedIn', userId, email: null, expired: false });
}

// Resolves when every listener has finished, or has had long enough.
function announceSignOut(expired) {
  const { userId } = useSession.getState();
  const stopping = [...signOutListeners].map(async (listener) => listener({ userId, expired }));
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, SIGN_OUT_TIMEOUT_MS);
    Promise.allSettled(stopping).then(() => resolve(clearTimeout(timer)));
  });
}

async function end({ expired }) {
  const stopped = announceSignOut(expired);
  if (!expired) {
    await stopped;
    await api.post('/auth/sign-out', undefined, { timeoutMs: SIGN_OUT_TIMEOUT_MS }).catch(() => {});
  }
  close({ status: 'signedOut', expired });
  await Promise.all([forgetSignIn(), wipeSavedCache()]);
}

async function finishSignIn(token) {
  const home = await api.get(HOME, { token });
  await inTurn(async () => {
    if (closePersonalData) {
      announceSignOut(true);
      close({ status: 'loading' });
    }
    await wipeSavedCache();
    await saveSignIn(home.me.id, token);
    await open(home.me.id, token, home);
  });
  attempt = null;
}

// Opens the saved sign-in from the device alone, without waiting for the server. Call it at launch.
export function restoreSession() {
  stopWatchingTabs ??= watchOtherTabs((key) => key === USER_KEY && restoreSession());
  return inTurn(async () => {
    const userId = await readUserId().catch(() => null);
    if (userId && userId === useSession.getState().userId) return;
    if (closePersonalData) announceSignOut(true);
    close({ status: userId ? 'loading' : 'signedOut' });
    if (userId) await open(userId, await readToken(userId).catch(() => null));
  });
}

// Also sends a new code when called again.
export async function startSignIn(email) {
  attempt = await api.post('/auth/start', { email }, { token: null });
  if (attempt.verified) await finishSignIn(attempt.token);
  else useSession.setState({ status: 'awaitingCode', email });
}

export async function confirmCode(code) {
  const current = attempt;
  // A code works once, so a second try after a dropped connection must not send it again.
  if (!current.verified) await api.post('/auth/verify', { code }, { token: current.token });
  current.verified = true;
  await finishSignIn(current.token);
}

export function cancelSignIn() {
  attempt = null;
  useSession.setState({ status: 'signedOut' });
}

export async function signInWithTicket(ticket) {
  const { token } = await api.post('/auth/redeem', { ticket }, { token: null });
  await finishSignIn(token);
}

// Unsent items stay on the device, and go out when the same person signs in again.
export const signOut = () => inTurn(() => end({ expired: false }));

// Calls `listener({ userId, expired })` as a sign-in ends. Unless it expired, requests still work meanwhile.
export function onSignOut(listener) {
  signOutListeners.add(listener);
  return () => signOutListeners.delete(listener);
}
