import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
// First, since it stands in for the map.
import { mapCamera } from './support/native-views';
import { canDrawMap } from '../src/components/map/map-support';
import { MapStage } from '../src/components/map/MapStage';
import { bodyOf, overlap } from '../src/components/map/mark-geometry';
import { footprintOfWords } from '../src/components/map/mark-words';
import { placeMarks } from '../src/components/map/place-marks';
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

test('a badge moves off a neighbour, and off the neighbour’s badge', () => {
  const window = { west: -3.1, east: -2.9, south: 52.95, north: 53.05, zoom: 12 };
  const placed = placeMarks(
    [-3, -2.982].map((lon) => ({ id: `${lon}`, at: { lat: 53, lon }, shape: 'square', badge: 'No network' })),
    window,
  );
  const [first, second] = placed.map((mark) => ({ body: bodyOf(mark, 12), words: footprintOfWords(mark, 12) }));

  expect(placed.map(({ badge }) => badge)).toEqual(['No network', 'No network']);
  expect(overlap(first.words, second.body)).toBe(false);
  expect(overlap(second.words, first.body)).toBe(false);
  expect(overlap(first.words, second.words)).toBe(false);
});

test('an Android build without a Google key draws no map', () => {
  expect(canDrawMap).toBe(Platform.OS !== 'android');
});
