// The team dashboard.
export default [
  {
    name: 'Dashboard',
    path: 'dashboard',
    roles: ['manager', 'admin'],
    load: () => import('./DashboardScreen'),
  },
];
