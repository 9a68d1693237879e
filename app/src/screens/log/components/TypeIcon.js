// An activity type's icon on a tile in its pillar's hue.
import { activityType } from '@wellbeing/rules/catalogue';
import IconTile from '../../../components/IconTile';
import { iconOf } from '../../../data/activityIcons';

export default function TypeIcon({ typeId, size = 44, onFill }) {
  const type = activityType(typeId);
  return <IconTile icon={iconOf(type)} tone={type.pillar} size={size} onFill={onFill} />;
}
