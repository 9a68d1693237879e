// What to read again after people or teams change.
export const STAFF_PATHS = ['/users', '/teams', '/organisation', '/redemptions', '/me', '/home'];
