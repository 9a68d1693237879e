// The rewards screen.
export default [{ name: 'Rewards', path: 'rewards', load: () => import('./RewardsScreen') }];
