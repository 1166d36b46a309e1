import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
// First, since it stands in for the map.
import { mapCamera } from './support/native-views';
import { canDrawMap } from '../src/components/map/map-support';
import { MapStage } from '../src/components/map/MapStage';
import '../src/locales';

const van = (lat: number) => [
  { id: 'd', at: { lat, lon: -3 }, pair: 'van', shape: 'square', tone: 'green', label: 'Driver' },
  { id: 'h', at: { lat, lon: -3 }, pair: 'van', shape: 'round', tone: 'amber', label: 'Helper', badge: 'Stale' },
];

test('a phone’s map keeps two people at one spot apart, and moves only when asked', async () => {
  const onMarkPress = jest.fn();
  const map = (lat: number, fitKey: number) => (
    <MapStage label="Map" marks={van(lat)} fitKey={fitKey} onMarkPress={onMarkPress} />
  );
  render(map(53, 0));
  await act(async () => screen.getByTestId('map').props.onMapReady());

  expect(screen.getByLabelText('Driver').props.centerOffset.x).toBeLessThan(0);
  expect(screen.getByLabelText('Helper').props.centerOffset.x).toBeGreaterThan(0);
  fireEvent.press(screen.getByText('Stale'));
  expect(onMarkPress).toHaveBeenCalledWith('h');

  screen.rerender(map(54, 0));
  expect(screen.getByLabelText('Driver').props.coordinate.latitude).toBe(54);
  expect(mapCamera.fitToCoordinates).toHaveBeenCalledTimes(1);
  screen.rerender(map(54, 1));
  expect(mapCamera.fitToCoordinates).toHaveBeenCalledTimes(2);
});

test('an Android build without a Google key draws no map', () => {
  expect(canDrawMap).toBe(Platform.OS !== 'android');
});
