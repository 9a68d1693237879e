// The screens behind the History tab.
export default [
  { name: 'ActivityDetail', path: 'activities/:id', load: () => import('./ActivityDetailScreen') },
];
