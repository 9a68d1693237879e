// The admin console's screens.
export default [
  { name: 'Admin', path: 'admin/:section?', roles: ['admin'], load: () => import('./AdminScreen') },
  { name: 'ConsoleSignIn', path: 'console', public: true, load: () => import('./ConsoleSignInScreen') },
];
