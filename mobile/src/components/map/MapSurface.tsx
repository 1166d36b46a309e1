import type { Point } from '@fleet/domain/geo';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import PlatformMap, { Circle, Polyline, type LatLng, type Region } from 'react-native-maps';
import { useLook } from '../../theme';
import { fitInsets, strokeOf, type MapCamera, type MapSurfaceProps } from './map-model';
import { faceOf } from './MarkFace';
import { PhoneMark } from './PhoneMark';

const WHOLE_WORLD: Region = { latitude: 20, longitude: 0, latitudeDelta: 120, longitudeDelta: 120 };

const toLatLng = ({ lat, lon }: Point): LatLng => ({ latitude: lat, longitude: lon });
const faded = (hex: string, opacity: number): string =>
  hex +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');

export function MapSurface(props: MapSurfaceProps): ReactElement {
  const { night, tones } = useLook();
  const map = useRef<PlatformMap>(null);
  const region = useRef(WHOLE_WORLD);
  const width = useRef(useWindowDimensions().width);

  const report = (shown: Region): void => {
    region.current = shown;
    const { latitude, longitude, latitudeDelta, longitudeDelta } = shown;
    props.onMoved({
      south: latitude - latitudeDelta / 2,
      north: latitude + latitudeDelta / 2,
      west: longitude - longitudeDelta / 2,
      east: longitude + longitudeDelta / 2,
      zoom: Math.log2((360 * width.current) / (256 * longitudeDelta)),
    });
  };

  const camera: MapCamera = {
    show: ({ south, west, north, east }) =>
      map.current?.fitToCoordinates([toLatLng({ lat: south, lon: west }), toLatLng({ lat: north, lon: east })], {
        edgePadding: fitInsets(width.current),
        animated: false,
      }),
    zoomTo: (zoom, centre) => {
      const now = region.current;
      const longitudeDelta = Math.min(180, (360 * width.current) / (256 * 2 ** zoom));
      const latitudeDelta = Math.min(120, (now.latitudeDelta * longitudeDelta) / now.longitudeDelta);
      map.current?.animateToRegion({ ...now, ...(centre && toLatLng(centre)), latitudeDelta, longitudeDelta });
    },
  };

  return (
    <PlatformMap
      ref={map}
      aria-label={props.label}
      style={StyleSheet.absoluteFill}
      initialRegion={WHOLE_WORLD}
      userInterfaceStyle={night ? 'dark' : 'light'}
      moveOnMarkerPress={false}
      toolbarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      onLayout={({ nativeEvent }) => void (width.current = nativeEvent.layout.width)}
      onMapReady={() => {
        report(region.current);
        props.onReady(camera);
      }}
      onRegionChangeComplete={report}
      onPress={({ nativeEvent: { action, coordinate } }) => {
        if (action !== 'marker-press') props.onTap({ lat: coordinate.latitude, lon: coordinate.longitude });
      }}
    >
      {props.rings.map(({ id, centre, radiusM, tone }) => (
        <Circle
          key={id}
          center={toLatLng(centre)}
          radius={radiusM}
          strokeWidth={2}
          strokeColor={tones[tone].ink}
          fillColor={faded(tones[tone].ink, 0.1)}
        />
      ))}
      {props.lines.map((line) => {
        const { width: strokeWidth, opacity, dashes } = strokeOf(line);
        return (
          <Polyline
            key={line.id}
            coordinates={line.points.map(toLatLng)}
            strokeWidth={strokeWidth}
            strokeColor={faded(tones[line.tone].ink, opacity)}
            lineDashPattern={dashes}
          />
        );
      })}
      {props.marks.map((mark) => (
        // A marker is a picture of its view, so a new face needs a new marker.
        <PhoneMark
          key={JSON.stringify([mark.id, night, faceOf(mark)])}
          mark={mark}
          onPress={props.isPressable(mark) ? props.onMarkPress : undefined}
        />
      ))}
    </PlatformMap>
  );
}
