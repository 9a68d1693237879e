// A view filled with a gradient that runs across, down or diagonally.
import { LinearGradient } from 'expo-linear-gradient';

const START = { x: 0, y: 0 };
const ENDS = { across: { x: 1, y: 0 }, down: { x: 0, y: 1 }, diagonal: { x: 1, y: 1 } };

export default function Gradient({ direction = 'across', ...props }) {
  return <LinearGradient start={START} end={ENDS[direction]} {...props} />;
}
