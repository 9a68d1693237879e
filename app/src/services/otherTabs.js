// A phone runs one copy of the app, so there are no other tabs to wait for or hear from.
export const inOneTab = (_name, work) => work();

export const watchOtherTabs = () => () => {};
