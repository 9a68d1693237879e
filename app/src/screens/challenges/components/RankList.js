// A leaderboard's rows, drawn as one long card.
import { StyleSheet } from 'react-native';
import { colors, radius } from '../../../theme';
import EntrantRow from './EntrantRow';
import PagedList from './PagedList';
import RankRow from './RankRow';

// A null `caption` leaves out the team under each name.
export default function RankList({ query, rows = query.items, isUpcoming, caption, onOpen, ...list }) {
  const Entry = isUpcoming ? EntrantRow : RankRow;
  const renderRow = ({ item, index }) => (
    <Entry
      caption={caption}
      row={item}
      isOwn={item.id === query.me?.id}
      onPress={onOpen && (() => onOpen(item))}
      style={[index === 0 ? styles.first : styles.later, index === rows.length - 1 && styles.last]}
    />
  );
  return <PagedList query={query} rows={rows} renderItem={renderRow} {...list} />;
}

const styles = StyleSheet.create({
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  later: { borderTopWidth: 1, borderTopColor: colors.hairline },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
