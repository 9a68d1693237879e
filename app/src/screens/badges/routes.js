// The badges screen.
export default [{ name: 'Badges', path: 'badges', load: () => import('./BadgesScreen') }];
