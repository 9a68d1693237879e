// Stars or unstars an activity type.
import { Star } from '../../../components/icons';
import Touchable from '../../../components/Touchable';
import { useFavouriteTypes } from '../../../hooks/useFavouriteTypes';
import { colors, layout, sizes, tones } from '../../../theme';

export default function FavouriteStar({ type, inHeader }) {
  const { ids, toggle } = useFavouriteTypes();
  const isFavourite = ids.includes(type.id);
  const outline = isFavourite ? tones.warning.ink : colors.fieldBorder;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isFavourite}
      label={`Favourite: ${type.name}`}
      style={layout.centred}
      onPress={() => toggle(type.id)}
    >
      <Star
        size={sizes.icon}
        color={inHeader ? colors.white : outline}
        fill={isFavourite ? colors.star : 'none'}
      />
    </Touchable>
  );
}
