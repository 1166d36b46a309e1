import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';
import type { TextStyle } from 'react-native';

export const typefaceFiles = { Figtree_500Medium, Figtree_600SemiBold, Figtree_700Bold, Figtree_800ExtraBold };

const cut = (fontFamily: keyof typeof typefaceFiles, fontSize: number, lineHeight: number): TextStyle => ({
  fontFamily,
  fontSize,
  lineHeight,
});

export const lettering = {
  hero: cut('Figtree_800ExtraBold', 32, 38),
  figure: cut('Figtree_800ExtraBold', 26, 32),
  headline: cut('Figtree_800ExtraBold', 20, 26),
  heading: cut('Figtree_800ExtraBold', 16, 22),
  action: cut('Figtree_700Bold', 16, 22),
  strong: cut('Figtree_700Bold', 15, 21),
  plain: cut('Figtree_500Medium', 15, 21),
  /** Safari zooms the page into a field under 16 px. */
  typed: cut('Figtree_500Medium', 16, 22),
  label: cut('Figtree_600SemiBold', 13, 18),
  note: cut('Figtree_500Medium', 13, 18),
  tag: cut('Figtree_700Bold', 12, 16),
  capitals: { ...cut('Figtree_700Bold', 11, 16), letterSpacing: 0.8, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

export type Lettering = keyof typeof lettering;
