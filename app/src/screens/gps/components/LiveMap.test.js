// The Google map is mounted only with a key, and gives way to the plain line when it fails.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { googleMaps } from '../../../../testing/fakes/react-native-maps';
import LiveMap from './LiveMap';

const LINES = [
  [
    { lat: 51, lng: 0 },
    { lat: 51.001, lng: 0 },
  ],
  [
    { lat: 51.002, lng: 0 },
    { lat: 51.003, lng: 0.001 },
  ],
];

function showMap({ hasKey }) {
  jest.useFakeTimers();
  Constants.expoConfig.extra.hasMapKey = { ios: true, android: true, [Platform.OS]: hasKey };
  render(<LiveMap lines={LINES} />);
}

const waitAMinute = () => act(() => jest.advanceTimersByTime(60_000));

function expectPlainLine() {
  expect(screen.queryByTestId('map')).toBeNull();
  expect(screen.getByLabelText('Your route')).toBeOnTheScreen();
}

test('with a key, a Google map follows the route and draws each stretch apart', () => {
  showMap({ hasKey: true });
  fireEvent(screen.getByTestId('map'), 'mapLoaded');
  waitAMinute();

  expect(screen.getByTestId('map').props).toMatchObject({
    provider: 'google',
    camera: { center: { latitude: 51.003, longitude: 0.001 } },
  });
  expect(screen.getAllByTestId('map-line')).toHaveLength(2);
});

test("the other platform's key is not enough", () => {
  showMap({ hasKey: false });
  expectPlainLine();
});

test('tiles that never come leave the plain line', () => {
  showMap({ hasKey: true });
  waitAMinute();
  expectPlainLine();
});

test('a map that throws leaves the plain line', () => {
  const reactsReport = jest.spyOn(console, 'error').mockImplementation(() => {});
  googleMaps.isBroken = true;
  showMap({ hasKey: true });
  reactsReport.mockRestore();
  expectPlainLine();
});
