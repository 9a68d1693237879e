// The Mind practices. Breathing must stay on demand: it alone imports Reanimated, which is large.
export default [
  { name: 'Breathing', path: 'breathing', presentation: 'flow', load: () => import('./BreathingScreen') },
  { name: 'Focus', path: 'focus', presentation: 'flow', load: () => import('./FocusScreen') },
];
