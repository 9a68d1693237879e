// A person or team that has joined a challenge whose first day is still to come.
import Avatar from '../../../components/Avatar';
import Row from '../../../components/Row';
import { colors } from '../../../theme';
import { captionOf, ownMark } from '../ranks';

export default function EntrantRow({ row, isOwn, caption = captionOf(row), onPress, style }) {
  return (
    <Row
      leading={<Avatar name={row.name} />}
      title={isOwn ? `${row.name} (${ownMark(row)})` : row.name}
      hint={caption}
      onPress={onPress}
      style={[{ backgroundColor: colors.card }, style]}
    />
  );
}
