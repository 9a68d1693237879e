// The roles that a person can have.
export const ROLES = ['employee', 'manager', 'admin'];

// Those who run challenges, schedule Thrive sessions and see team engagement.
export const MANAGING_ROLES = ['manager', 'admin'];
