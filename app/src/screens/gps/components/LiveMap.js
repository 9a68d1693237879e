// The route on a Google map, or as a plain line when there is no key, the map fails or its tiles don't come.
import Constants from 'expo-constants';
import { Component } from 'react';
import { Platform } from 'react-native';
import RouteLine from './RouteLine';

const TILES_WAIT_MS = 15_000;

// Loaded here so that a build without the native library fails inside the boundary.
function LazyGoogleMap(props) {
  const GoogleMap = require('./GoogleMap').default;
  return <GoogleMap {...props} />;
}

export default class LiveMap extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  componentDidMount() {
    // The library reports tiles that were drawn, but never ones that failed.
    this.timer = setTimeout(() => this.setState({ hasFailed: true }), TILES_WAIT_MS);
  }

  componentWillUnmount() {
    clearTimeout(this.timer);
  }

  render() {
    const { lines } = this.props;
    const hasKey = Constants.expoConfig?.extra?.hasMapKey?.[Platform.OS] === true;
    if (!hasKey || this.state.hasFailed) return <RouteLine lines={lines} />;
    return <LazyGoogleMap lines={lines} onLoaded={() => clearTimeout(this.timer)} />;
  }
}
