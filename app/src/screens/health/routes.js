// Health sync's screens.
export default [
  { name: 'HealthWorkouts', path: 'health/workouts', load: () => import('./HealthWorkoutsScreen') },
  {
    name: 'HealthPrivacy',
    path: 'health/privacy',
    public: true,
    load: () => import('./HealthPrivacyScreen'),
  },
];
