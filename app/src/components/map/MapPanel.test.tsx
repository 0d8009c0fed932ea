import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import Config from 'react-native-config';
import { MapPanel } from './MapPanel';

const place = { lat: 28.6, lng: 77.2 };
const coordinate = { latitude: 28.61, longitude: 77.21 };

function show(os, key, props = {}) {
  jest.replaceProperty(Platform, 'OS', os);
  Config.GOOGLE_MAPS_API_KEY = key;
  const pins = [{ id: 'a', kind: 'person', place, label: 'Asha' }];
  render(<MapPanel focus={[place]} pins={pins} {...props} />);
}

test('Android without a key draws the plain map, where a tap still drops a pin', () => {
  const onPress = jest.fn();
  show('android', '', { onPress });
  expect(screen.UNSAFE_queryByType('MapView')).toBeNull();
  expect(screen.getByLabelText('Asha: 28.60000,77.20000')).toBeTruthy();
  screen
    .getByTestId('map')
    .props.onResponderRelease({ nativeEvent: { locationX: 160, locationY: 0 } });
  expect(onPress.mock.lastCall[0].lng).toBeCloseTo(77.2, 5);
  expect(onPress.mock.lastCall[0].lat).toBeCloseTo(28.6 + 500 / 111_195, 5);
});

test.each([
  ['android', 'a key'],
  ['ios', ''],
])('%s draws the real map, and reports taps on places but not on markers', (os, key) => {
  const [onPress, onAreaChange] = [jest.fn(), jest.fn()];
  show(os, key, { onPress, onAreaChange });
  const map = screen.UNSAFE_getByType('MapView');
  expect(screen.UNSAFE_getByType('Marker').props.coordinate).toEqual({
    latitude: 28.6,
    longitude: 77.2,
  });
  fireEvent(map, 'press', { nativeEvent: { coordinate, action: 'marker-press' } });
  fireEvent(map, 'poiClick', { nativeEvent: { coordinate } });
  expect(onPress.mock.calls).toEqual([[{ lat: 28.61, lng: 77.21 }]]);
  fireEvent(map, 'regionChangeComplete', {
    latitude: 20,
    longitude: 80,
    latitudeDelta: 160,
    longitudeDelta: 300,
  });
  expect(onAreaChange).toHaveBeenCalledWith({ south: -60, north: 90, west: -70, east: 180 });
});
