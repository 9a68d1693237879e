// The XP that the form's entry will earn, above the Save button.
import { BODY_MINUTES_CAP } from '@wellbeing/rules/xp';
import { View } from 'react-native';
import Text from '../../../components/Text';
import { formatMinutes, formatNumber } from '../../../data/format';
import { layout } from '../../../theme';

export default function XpPreview({ gain }) {
  const capNote =
    gain?.cappedMinutes > 0 &&
    `${formatMinutes(gain.cappedMinutes)} over the daily ${formatMinutes(BODY_MINUTES_CAP)} for XP`;
  return (
    <View role="status" aria-live="polite" style={layout.row}>
      <Text style={layout.grow}>{capNote || 'This earns'}</Text>
      <Text variant="strong" weight="700" tone="body">
        {gain ? formatNumber(gain.xp) : '–'} XP
      </Text>
    </View>
  );
}
