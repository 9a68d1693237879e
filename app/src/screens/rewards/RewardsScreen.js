// The person's points, the rewards that they can buy, and what they have asked for.
import { useEffect, useState } from 'react';
import Hero from '../../components/Hero';
import { Gift } from '../../components/icons';
import Screen from '../../components/Screen';
import SegmentedControl from '../../components/SegmentedControl';
import Text from '../../components/Text';
import { plural } from '../../data/format';
import { useMe } from '../../hooks/useMe';
import { HOME, refresh } from '../../services/cache';
import { colors } from '../../theme';
import PagedRows from './components/PagedRows';
import RedemptionRow from './components/RedemptionRow';
import RewardRow from './components/RewardRow';
import { REWARD_PATHS } from './useRedeem';

const VIEWS = [
  { value: 'catalogue', label: 'Catalogue' },
  { value: 'mine', label: 'My redemptions' },
];

export default function RewardsScreen() {
  const me = useMe();
  const [view, setView] = useState('catalogue');

  // A rejection returns points without this device doing anything.
  useEffect(() => void refresh([HOME]), [view]);

  return (
    <Screen title="Rewards" onRefresh={() => refresh(REWARD_PATHS)}>
      {me && (
        <Hero tone="brand">
          <Text color={colors.white}>Your balance</Text>
          <Text variant="number" color={colors.white}>
            {plural(me.points, 'point')}
          </Text>
          <Text
            variant="caption"
            color={colors.white}
          >{`You earn a point for every ${me.pointsPerXp} XP.`}</Text>
        </Hero>
      )}
      <SegmentedControl label="Show" options={VIEWS} value={view} onChange={setView} />
      {view === 'catalogue' ? (
        <PagedRows
          key="catalogue"
          path="/rewards"
          empty={{
            icon: Gift,
            title: 'No rewards yet',
            message: "Your employer hasn't added any. Keep logging: your points don't expire.",
          }}
        >
          {(reward) => (
            <RewardRow
              key={reward.id}
              reward={reward}
              points={me?.points ?? 0}
              onRedeemed={() => setView('mine')}
            />
          )}
        </PagedRows>
      ) : (
        <PagedRows
          key="mine"
          path="/redemptions"
          empty={{
            icon: Gift,
            title: 'Nothing redeemed yet',
            message: 'Rewards that you ask for are listed here.',
            action: { title: 'See the catalogue', onPress: () => setView('catalogue') },
          }}
        >
          {(redemption) => <RedemptionRow key={redemption.id} redemption={redemption} />}
        </PagedRows>
      )}
    </Screen>
  );
}
