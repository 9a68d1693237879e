// A ring filled to a percentage, with its children in the middle.
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors, layout, tones } from '../theme';
import { clampPercent, progressRole } from './progress';

export default function ProgressRing({
  label,
  percent,
  tone = 'brand',
  size = 140,
  stroke = 14,
  onFill,
  children,
}) {
  const centre = size / 2;
  const ring = { cx: centre, cy: centre, r: centre - stroke / 2, strokeWidth: stroke, fill: 'none' };
  const length = 2 * Math.PI * ring.r;
  return (
    <View {...progressRole(label, percent)} style={[layout.centred, { width: size, height: size }]}>
      <View style={layout.cover}>
        <Svg width={size} height={size}>
          <Circle {...ring} stroke={onFill ? colors.whiteVeil : tones[tone].tint} />
          {percent > 0 && (
            <Circle
              {...ring}
              stroke={onFill ? colors.white : tones[tone].bright[0]}
              strokeLinecap="round"
              strokeDasharray={`${(length * clampPercent(percent)) / 100} ${length}`}
              transform={`rotate(-90 ${centre} ${centre})`}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}
