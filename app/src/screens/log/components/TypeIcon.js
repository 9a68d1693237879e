// An activity type's icon on a tile in its pillar's hue. With large text, the name beside it needs the room.
import { activityType } from '@wellbeing/rules/catalogue';
import IconTile from '../../../components/IconTile';
import { iconOf } from '../../../data/activityIcons';
import { useIsLargeText } from '../../../hooks/useRoom';

export default function TypeIcon({ typeId, size = 44, onFill }) {
  if (useIsLargeText()) return null;

  const type = activityType(typeId);
  return <IconTile icon={iconOf(type)} tone={type.pillar} size={size} onFill={onFill} />;
}
