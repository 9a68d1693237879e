// The screens behind Me.
export default [
  { name: 'Settings', path: 'settings', load: () => import('./SettingsScreen') },
  { name: 'WhoSeesWhat', path: 'who-sees-what', load: () => import('./WhoSeesWhatScreen') },
];
