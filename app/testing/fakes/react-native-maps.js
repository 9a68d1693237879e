// Stands in for react-native-maps with plain views that keep their props. `googleMaps.isBroken` makes it throw.
import { View } from 'react-native';

export const PROVIDER_GOOGLE = 'google';

export const googleMaps = { isBroken: false };

export const resetFake = () => Object.assign(googleMaps, { isBroken: false });

export const Polyline = (props) => <View testID="map-line" {...props} />;

export default function MapView(props) {
  if (googleMaps.isBroken) throw new Error('View config not found for component `RNMapsGoogleMapView`');
  return <View testID="map" {...props} />;
}
