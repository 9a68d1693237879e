// A route drawn without a map, filling its parent, with a ring at the start and a dot at the end.
import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors, layout, space, tones } from '../../../theme';
import fitToFrame from '../fitToFrame';

const { ink } = tones.body;

export default function RouteLine({ lines }) {
  const [size, setSize] = useState(null);
  const measure = ({ nativeEvent: { layout: frame } }) =>
    setSize({ width: frame.width, height: frame.height });
  const drawn = size && fitToFrame(lines, { ...size, margin: space.xxxl + space.lg });
  const centredOn = ([cx, cy]) => ({ cx, cy });

  return (
    <View accessible role="img" aria-label="Your route" style={layout.cover} onLayout={measure}>
      {drawn && (
        <Svg {...size}>
          <Path
            d={drawn.map((line) => `M${line.join(' L')}`).join(' ')}
            fill="none"
            stroke={ink}
            strokeWidth={4}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Circle {...centredOn(drawn[0][0])} r={5} fill={colors.white} stroke={ink} strokeWidth={3} />
          <Circle
            {...centredOn(drawn.at(-1).at(-1))}
            r={8}
            fill={ink}
            stroke={colors.white}
            strokeWidth={3}
          />
        </Svg>
      )}
    </View>
  );
}
