// A Google map that follows the end of the route.
import MapView, { Polyline, PROVIDER_GOOGLE } from 'react-native-maps';
import { layout, tones } from '../../../theme';

const STREET_ZOOM = 16;

const coordinateOf = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

export default function GoogleMap({ lines, onLoaded }) {
  return (
    <MapView
      aria-label="Your route on a map"
      provider={PROVIDER_GOOGLE}
      style={layout.cover}
      camera={{ center: coordinateOf(lines.at(-1).at(-1)), zoom: STREET_ZOOM, heading: 0, pitch: 0 }}
      // The camera follows each fix, which would undo a gesture within a second.
      scrollEnabled={false}
      zoomEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      showsUserLocation
      showsMyLocationButton={false}
      onMapLoaded={onLoaded}
    >
      {lines.map((line, index) => (
        <Polyline
          key={index}
          coordinates={line.map(coordinateOf)}
          strokeColor={tones.body.ink}
          strokeWidth={4}
        />
      ))}
    </MapView>
  );
}
