// Only a page in the phone's web view signs in from the phone, never the phone app itself.
export const signInFromPhone = () => false;
