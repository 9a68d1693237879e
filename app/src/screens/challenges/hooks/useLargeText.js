// Whether the phone's text is set so large that words no longer fit side by side.
import { useWindowDimensions } from 'react-native';

export const LARGEST_SIDE_BY_SIDE = 1.3;

export const useLargeText = () => useWindowDimensions().fontScale > LARGEST_SIDE_BY_SIDE;
