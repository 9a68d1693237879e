// The mark: three leaves round one centre, for Body, Mind and Spirit.
import Svg, { Path } from 'react-native-svg';
import { colors } from '../theme';

const LEAF = 'M50 56C31 45 30 21 50 5C70 21 69 45 50 56Z';
const LEAF_OPACITIES = [1, 0.85, 0.7];

export default function BrandMark({ size, color = colors.white }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-2 -4 104 104">
      {LEAF_OPACITIES.map((opacity, index) => (
        <Path
          key={opacity}
          d={LEAF}
          fill={color}
          opacity={opacity}
          transform={`rotate(${index * 120} 50 60)`}
        />
      ))}
    </Svg>
  );
}
