// Why a health store can't be read. `reason` is one of: needs-install, unavailable, refused, locked, busy, failed.
export default class HealthProblem extends Error {
  constructor(reason, cause) {
    super(`The health store can't be read: ${reason}`, { cause });
    this.reason = reason;
  }
}

// Both stores' libraries throw as they load when their native half is missing, as it is in Expo Go.
export function loadLibrary(load) {
  try {
    return load();
  } catch (error) {
    throw new HealthProblem('unavailable', error);
  }
}
