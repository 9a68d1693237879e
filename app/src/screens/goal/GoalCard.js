// Home's card for this month's company goal, with the person's share of it.
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card';
import { Target } from '../../components/icons';
import IconTile from '../../components/IconTile';
import ProgressBar from '../../components/ProgressBar';
import Text from '../../components/Text';
import { formatDate, formatNumber, plural } from '../../data/format';
import { useHome } from '../../hooks/useHome';
import { layout } from '../../theme';

const UNITS = { activeMinutes: ['active minute'], activities: ['activity', 'activities'] };

export default function GoalCard() {
  const goal = useHome().data?.goal;
  if (!goal) return null;

  const { month, metric, target, total, percent, mine, sharePercent } = goal;
  const amount = (count) => plural(count, ...UNITS[metric]);
  const isReached = total >= target;
  const tone = isReached ? 'success' : 'brand';
  // In a big company, real effort can round to nothing.
  const share = mine > 0 && sharePercent === 0 ? 'under 0.1' : sharePercent;

  return (
    <Card>
      <View style={layout.row}>
        <IconTile icon={Target} tone={tone} />
        <View style={layout.grow}>
          <Text variant="section">{isReached ? 'Company goal reached' : 'Company goal'}</Text>
          <Text variant="caption">{`${amount(target)} in ${formatDate(month, 'MMMM')}`}</Text>
        </View>
      </View>
      <ProgressBar label="Company goal" percent={percent} tone={tone} />
      <View style={styles.figures}>
        <Text variant="caption">{`${formatNumber(total)} so far · ${percent}%`}</Text>
        <Text variant="caption" weight="600" tone={tone}>{`Your share ${share}%`}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { ...layout.wrap, justifyContent: 'space-between' },
});
