// The admin console.
export default [
  { name: 'Admin', path: 'admin/:section?', roles: ['admin'], load: () => import('./AdminScreen') },
];
