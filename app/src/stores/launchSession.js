// How the sign-in is found at launch: on a phone, from the device.
export { restoreSession as launchSession } from './session';
