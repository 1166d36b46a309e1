import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { extents } from './measures';
import { dayPaints, dayTones, nightPaints, nightTones, type Paints, type Tone, type TonePaint } from './paints';

export interface Look {
  night: boolean;
  paints: Paints;
  tones: Record<Tone, TonePaint>;
}

const dayLook: Look = { night: false, paints: dayPaints, tones: dayTones };
const nightLook: Look = { night: true, paints: nightPaints, tones: nightTones };

export const useLook = (): Look => (useColorScheme() === 'dark' ? nightLook : dayLook);

export const useIsLaptop = (): boolean => useWindowDimensions().width >= extents.laptop;

/** Builds a style sheet once for each scheme, and gives the hook that picks the current one. */
export function sheetByLook<Sheet extends StyleSheet.NamedStyles<Sheet>>(build: (look: Look) => Sheet): () => Sheet {
  const day = StyleSheet.create(build(dayLook));
  const night = StyleSheet.create(build(nightLook));
  return function useSheet() {
    return useLook().night ? night : day;
  };
}
