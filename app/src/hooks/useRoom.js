// How much room a layout has, given the person's text size and the height of their phone.
import { useWindowDimensions } from 'react-native';

const LARGE_TEXT_SCALE = 1.4;
const SHORT_SCREEN = 700;

// From here on, words no longer fit side by side or beside an icon.
export const useIsLargeText = () => useWindowDimensions().fontScale >= LARGE_TEXT_SCALE;

// Whether a picture would push the controls out of sight.
export function useIsCramped() {
  const { height, fontScale } = useWindowDimensions();
  return height < SHORT_SCREEN || fontScale >= LARGE_TEXT_SCALE;
}
