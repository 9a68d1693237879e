// One-to-one sessions: the list, one session, and scheduling or moving one.
export default [
  { name: 'Thrive', path: 'thrive', load: () => import('./ThriveScreen') },
  { name: 'ThriveSession', path: 'thrive/sessions/:id', load: () => import('./ThriveSessionScreen') },
  {
    name: 'ThriveSchedule',
    path: 'thrive/schedule',
    roles: ['manager', 'admin'],
    load: () => import('./ThriveScheduleScreen'),
  },
];
