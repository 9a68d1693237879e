// Whether the window has room for the menu beside a table.
import { useWindowDimensions } from 'react-native';

const WIDE_FROM = 900;

export default function useIsWide() {
  return useWindowDimensions().width >= WIDE_FROM;
}
