// Every screen outside the tabs and sign-in. One with `load` is fetched on demand in the web build.
import { MANAGING_ROLES } from '@wellbeing/rules/roles';
import CategoryScreen from '../screens/log/CategoryScreen';
import LogFormScreen from '../screens/log/LogFormScreen';
import LogScreen from '../screens/log/LogScreen';
import SummaryScreen from '../screens/log/SummaryScreen';

export default [
  // Logging is in the main chunk, so that it opens with no connection.
  { name: 'Log', path: 'log', component: LogScreen },
  { name: 'LogCategory', path: 'log/browse/:id', component: CategoryScreen },
  { name: 'LogForm', path: 'log/entry', component: LogFormScreen },
  { name: 'Summary', path: 'log/saved', component: SummaryScreen },

  {
    name: 'ActivityDetail',
    path: 'activities/:id',
    load: () => import('../screens/history/ActivityDetailScreen'),
  },

  {
    name: 'ChallengeEditor',
    path: 'challenges/editor',
    roles: MANAGING_ROLES,
    load: () => import('../screens/challenges/ChallengeEditorScreen'),
  },
  {
    name: 'ChallengeDetail',
    path: 'challenges/:id',
    load: () => import('../screens/challenges/ChallengeDetailScreen'),
  },
  {
    name: 'Leaderboard',
    path: 'challenges/:id/leaderboard',
    load: () => import('../screens/challenges/LeaderboardScreen'),
  },
  {
    name: 'TeamMembers',
    path: 'challenges/:id/teams/:teamId',
    load: () => import('../screens/challenges/TeamMembersScreen'),
  },
  {
    name: 'WhatCounted',
    path: 'challenges/:id/activities',
    load: () => import('../screens/challenges/WhatCountedScreen'),
  },
  {
    name: 'Task',
    path: 'challenges/:id/tasks/:taskId',
    load: () => import('../screens/challenges/TaskScreen'),
  },
  {
    name: 'ChallengeResults',
    path: 'challenges/:id/results',
    roles: MANAGING_ROLES,
    load: () => import('../screens/challenges/ChallengeResultsScreen'),
  },
  {
    name: 'TaskAnswers',
    path: 'challenges/:id/tasks/:taskId/answers',
    roles: MANAGING_ROLES,
    load: () => import('../screens/challenges/TaskAnswersScreen'),
  },

  {
    name: 'HealthWorkouts',
    path: 'health/workouts',
    load: () => import('../screens/health/HealthWorkoutsScreen'),
  },
  {
    name: 'HealthPrivacy',
    path: 'health/privacy',
    public: true,
    load: () => import('../screens/health/HealthPrivacyScreen'),
  },

  { name: 'GpsRecord', path: 'record', load: () => import('../screens/gps/GpsRecordScreen') },

  // Breathing must stay on demand: it alone imports Reanimated, which is large.
  {
    name: 'Breathing',
    path: 'breathing',
    presentation: 'flow',
    load: () => import('../screens/mind/BreathingScreen'),
  },
  { name: 'Focus', path: 'focus', presentation: 'flow', load: () => import('../screens/mind/FocusScreen') },

  {
    name: 'Question',
    path: 'question',
    presentation: 'flow',
    load: () => import('../screens/question/QuestionScreen'),
  },

  { name: 'Journal', path: 'journal', load: () => import('../screens/journal/JournalScreen') },
  {
    name: 'JournalEntry',
    path: 'journal/entry',
    presentation: 'flow',
    load: () => import('../screens/journal/JournalEntryScreen'),
  },

  { name: 'Badges', path: 'badges', load: () => import('../screens/badges/BadgesScreen') },

  { name: 'Rewards', path: 'rewards', load: () => import('../screens/rewards/RewardsScreen') },

  { name: 'Settings', path: 'settings', load: () => import('../screens/account/SettingsScreen') },
  { name: 'WhoSeesWhat', path: 'who-sees-what', load: () => import('../screens/account/WhoSeesWhatScreen') },

  { name: 'SyncProblems', path: 'sync', load: () => import('../screens/sync/SyncProblemsScreen') },

  { name: 'Thrive', path: 'thrive', load: () => import('../screens/thrive/ThriveScreen') },
  {
    name: 'ThriveSession',
    path: 'thrive/sessions/:id',
    load: () => import('../screens/thrive/ThriveSessionScreen'),
  },
  {
    name: 'ThriveSchedule',
    path: 'thrive/schedule',
    roles: MANAGING_ROLES,
    load: () => import('../screens/thrive/ThriveScheduleScreen'),
  },

  {
    name: 'Dashboard',
    path: 'dashboard',
    roles: MANAGING_ROLES,
    load: () => import('../screens/manager/DashboardScreen'),
  },

  {
    name: 'Admin',
    path: 'admin/:section?',
    roles: ['admin'],
    load: () => import('../screens/admin/AdminScreen'),
  },
];
