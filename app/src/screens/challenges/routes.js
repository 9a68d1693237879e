// The screens behind the Challenges tab.
const ORGANISERS = ['manager', 'admin'];

export default [
  {
    name: 'ChallengeEditor',
    path: 'challenges/editor',
    roles: ORGANISERS,
    load: () => import('./ChallengeEditorScreen'),
  },
  { name: 'ChallengeDetail', path: 'challenges/:id', load: () => import('./ChallengeDetailScreen') },
  { name: 'Leaderboard', path: 'challenges/:id/leaderboard', load: () => import('./LeaderboardScreen') },
  { name: 'TeamMembers', path: 'challenges/:id/teams/:teamId', load: () => import('./TeamMembersScreen') },
  { name: 'WhatCounted', path: 'challenges/:id/activities', load: () => import('./WhatCountedScreen') },
  { name: 'Task', path: 'challenges/:id/tasks/:taskId', load: () => import('./TaskScreen') },
  {
    name: 'ChallengeResults',
    path: 'challenges/:id/results',
    roles: ORGANISERS,
    load: () => import('./ChallengeResultsScreen'),
  },
  {
    name: 'TaskAnswers',
    path: 'challenges/:id/tasks/:taskId/answers',
    roles: ORGANISERS,
    load: () => import('./TaskAnswersScreen'),
  },
];
