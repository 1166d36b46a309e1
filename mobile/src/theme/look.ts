import { Appearance, Dimensions, StyleSheet } from 'react-native';
import { create } from 'zustand';
import { extents } from './measures';
import { dayPaints, dayTones, nightPaints, nightTones, type Paints, type Tone, type TonePaint } from './paints';

export interface Look {
  night: boolean;
  paints: Paints;
  tones: Record<Tone, TonePaint>;
}

const dayLook: Look = { night: false, paints: dayPaints, tones: dayTones };
const nightLook: Look = { night: true, paints: nightPaints, tones: nightTones };

const readDisplay = (): { look: Look; laptop: boolean } => ({
  look: Appearance.getColorScheme() === 'dark' ? nightLook : dayLook,
  laptop: Dimensions.get('window').width >= extents.laptop,
});

// One listener for all. With one in each part, a part that is still being drawn misses the change.
const useDisplay = create(readDisplay);
Appearance.addChangeListener(() => useDisplay.setState(readDisplay()));
Dimensions.addEventListener('change', () => useDisplay.setState(readDisplay()));

export const useLook = (): Look => useDisplay((display) => display.look);

export const useIsLaptop = (): boolean => useDisplay((display) => display.laptop);

/** Builds a style sheet once for each scheme, and gives the hook that picks the current one. */
export function sheetByLook<Sheet extends StyleSheet.NamedStyles<Sheet>>(build: (look: Look) => Sheet): () => Sheet {
  const day = StyleSheet.create(build(dayLook));
  const night = StyleSheet.create(build(nightLook));
  return function useSheet() {
    return useLook().night ? night : day;
  };
}
