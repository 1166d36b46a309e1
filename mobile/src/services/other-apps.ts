import type { Point } from '@fleet/domain/geo';
import { Linking, Platform } from 'react-native';

const isAndroid = (): boolean =>
  Platform.OS === 'web' ? /Android/.test(navigator.userAgent) : Platform.OS === 'android';

/** By coordinates, since the address is free text. Rejects when no app takes the link. */
export function openDirections({ lat, lon }: Point): Promise<unknown> {
  const place = `${lat.toFixed(6)},${lon.toFixed(6)}`;
  return Linking.openURL(isAndroid() ? `geo:${place}?q=${place}` : `https://maps.apple.com/?daddr=${place}&dirflg=d`);
}

export const openDialler = (phone: string): Promise<unknown> => Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`);
