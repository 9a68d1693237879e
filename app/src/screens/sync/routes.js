// The list of what couldn't sync.
export default [{ name: 'SyncProblems', path: 'sync', load: () => import('./SyncProblemsScreen') }];
