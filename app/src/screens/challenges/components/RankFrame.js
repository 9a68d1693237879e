// Holds one leaderboard entry, so that a screen reader says it in one breath. With `onPress` it is a button.
import { View } from 'react-native';
import Touchable from '../../../components/Touchable';
import { spokenRow } from '../ranks';

export default function RankFrame({ row, isOwn, caption, onPress, ...props }) {
  // A button is named by its visible words, which is what voice control listens for.
  if (onPress) return <Touchable onPress={onPress} {...props} />;
  return <View accessible role="group" aria-label={spokenRow(row, isOwn, caption)} {...props} />;
}
